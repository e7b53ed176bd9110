import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { STATUS_LOOKS } from '../../../components/badges/status-looks';
import { StatusPill } from '../../../components/badges/StatusPill';
import type { Hold, PayStatus } from '../../../redux/selectors/work';

const LOOKS = {
  ...STATUS_LOOKS,
  unsent: { tone: 'warning', icon: Smartphone },
} as const;

interface PayStatusPillProps {
  standing: PayStatus;
  hold?: Hold | null;
}

export function PayStatusPill({
  standing,
  hold,
}: PayStatusPillProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <StatusPill
      label={t(hold ? `pay.heldFor.${hold}` : `pay.standings.${standing}`)}
      {...LOOKS[standing]}
    />
  );
}
