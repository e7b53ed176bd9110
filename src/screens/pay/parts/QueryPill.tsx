import type { HoursQuery } from '@callmark/contract';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../components/badges/StatusPill';
import type { Glyph } from '../../../components/text/Icon';
import type { Tone } from '../../../themes/palettes';

const LOOKS: Record<HoursQuery['status'], { tone: Tone; icon: Glyph }> = {
  open: { tone: 'info', icon: Clock },
  approved: { tone: 'accent', icon: Check },
  rejected: { tone: 'danger', icon: X },
};

export function QueryPill({
  status,
}: Pick<HoursQuery, 'status'>): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <StatusPill label={t(`pay.query.statuses.${status}`)} {...LOOKS[status]} />
  );
}
