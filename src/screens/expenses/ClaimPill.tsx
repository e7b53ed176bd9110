import type { Expense } from '@callmark/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/badges/StatusPill';
import type { Glyph } from '../../components/text/Icon';
import type { Tone } from '../../themes/palettes';

const LOOKS: Record<Expense['status'], { tone: Tone; icon: Glyph }> = {
  submitted: { tone: 'info', icon: Hourglass },
  approved: { tone: 'accent', icon: Check },
  rejected: { tone: 'danger', icon: X },
  paid: { tone: 'muted', icon: Banknote },
};

interface ClaimPillProps {
  status: Expense['status'];
}

export function ClaimPill({ status }: ClaimPillProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <StatusPill {...LOOKS[status]} label={t(`expenses.statuses.${status}`)} />
  );
}
