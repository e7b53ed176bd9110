import type { Expense } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { STATUS_LOOKS } from '../../components/badges/status-looks';
import { StatusPill } from '../../components/badges/StatusPill';

interface ExpensePillProps {
  status: Expense['status'];
}

export function ExpensePill({ status }: ExpensePillProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <StatusPill
      {...STATUS_LOOKS[status]}
      label={t(`expenses.statuses.${status}`)}
    />
  );
}
