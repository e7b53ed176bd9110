import type { HoursQuery } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { STATUS_LOOKS } from '../../../components/badges/status-looks';
import { StatusPill } from '../../../components/badges/StatusPill';

export function QueryPill({
  status,
}: Pick<HoursQuery, 'status'>): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <StatusPill
      label={t(`pay.query.statuses.${status}`)}
      {...STATUS_LOOKS[status]}
    />
  );
}
