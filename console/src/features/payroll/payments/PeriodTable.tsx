import { type PeriodTotals, sumDecimals } from '@callmark/contract';
import { useNavigate } from '@tanstack/react-router';
import { Wallet } from 'lucide-react';
import { api } from '../../../api';
import { LinkButton } from '../../../components/display/links';
import { StatusPill } from '../../../components/display/StatusPill';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NoMatches } from '../../../components/feedback/NoMatches';
import type { Column } from '../../../components/table/columns';
import { DataTable } from '../../../components/table/DataTable';
import { useFilters } from '../../../lib/filters';
import { useFormat } from '../../../lib/format';
import { useList } from '../../../lib/list';
import { useCommonColumns } from '../columns';
import { paymentFilters } from '../filters';
import { useT as usePayrollT } from '../locale';
import { keyOfPeriod } from '../period/periods';
import { useT } from './locale';

export function PeriodTable(): React.JSX.Element {
  const t = useT();
  const words = usePayrollT();
  const format = useFormat();
  const navigate = useNavigate();
  const common = useCommonColumns();
  const [{ status }, setFilters] = useFilters(paymentFilters);
  const list = useList(
    api.browsePayPeriods,
    { query: { status } },
    { dependsOn: ['payments'] },
  );

  const standingOf = ({ pending: { count } }: PeriodTotals): string =>
    count > 0 ? t('somePending', { count }) : words('paid');
  const columns: Column<PeriodTotals>[] = [
    {
      id: 'period',
      header: words('period'),
      value: row => format.period(row.periodStart, row.periodEnd),
    },
    {
      id: 'status',
      header: t('common.status'),
      width: 160,
      value: standingOf,
      cell: row => (
        <StatusPill tone={row.pending.count > 0 ? 'warning' : 'accent'}>
          {standingOf(row)}
        </StatusPill>
      ),
    },
    {
      id: 'count',
      header: t('payments'),
      kind: 'number',
      width: 96,
      hideBelow: 600,
      value: ({ paid, pending }) => paid.count + pending.count,
    },
    {
      ...common.money<PeriodTotals>(
        'pending',
        words('pending'),
        row => row.pending.amount,
      ),
      hideBelow: 720,
    },
    common.money('total', words('total'), ({ paid, pending }) =>
      sumDecimals([paid.amount, pending.amount]),
    ),
    common.currency,
  ];

  return (
    <DataTable
      label={t('periods')}
      list={list}
      columns={columns}
      idOf={keyOfPeriod}
      onOpen={({ periodStart, periodEnd, currency }) =>
        navigate({
          to: '/payroll/payments',
          search: { periodStart, periodEnd, currency, status },
        })
      }
      empty={
        status ? (
          <NoMatches onClear={() => setFilters({ status: null })} />
        ) : (
          <EmptyState
            icon={Wallet}
            title={t('empty')}
            action={<LinkButton to="/payroll">{t('toRun')}</LinkButton>}
          >
            {t('emptyDetail')}
          </EmptyState>
        )
      }
    />
  );
}
