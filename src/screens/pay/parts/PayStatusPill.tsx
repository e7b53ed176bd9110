import type { HoldReason } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { STATUS_LOOKS } from '../../../components/badges/status-looks';
import { StatusPill } from '../../../components/badges/StatusPill';
import type { PayStatus } from '../../../redux/selectors/work';

interface PayStatusPillProps {
  standing: PayStatus;
  hold?: HoldReason | null;
}

export function PayStatusPill({
  standing,
  hold,
}: PayStatusPillProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <StatusPill
      label={t(hold ? `pay.heldFor.${hold}` : `pay.standings.${standing}`)}
      {...STATUS_LOOKS[standing]}
    />
  );
}
