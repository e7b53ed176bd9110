import { type NamedPayment, sumDecimals } from '@callmark/contract';
import { Button } from '@mantine/core';
import { useNavigate } from '@tanstack/react-router';
import { api } from '../../../api';
import { NoMatches } from '../../../components/feedback/NoMatches';
import { useConfirm } from '../../../components/overlays/confirm';
import { useBulk } from '../../../components/table/bulk';
import type { Column } from '../../../components/table/columns';
import { DataTable } from '../../../components/table/DataTable';
import { useFilters } from '../../../lib/filters';
import { fullName, useFormat } from '../../../lib/format';
import { useList } from '../../../lib/list';
import { useCommonColumns } from '../columns';
import { paymentFilters } from '../filters';
import { useT as usePayrollT } from '../locale';
import { PaymentStatus } from '../PaymentStatus';
import { useT as usePeriodT } from '../period/locale';
import { useT } from './locale';

interface MarkPaidButtonProps {
  selected: NamedPayment[];
  onMarked: () => void;
}

function MarkPaidButton({
  selected,
  onMarked,
}: MarkPaidButtonProps): React.JSX.Element {
  const t = useT();
  const periodT = usePeriodT();
  const format = useFormat();
  const confirm = useConfirm();
  const { run, isPending } = useBulk(api.markManyPaid, count =>
    periodT('markPaid.done', { count }),
  );
  const pending = selected.filter(({ status }) => status === 'pending');

  async function markPaid(): Promise<void> {
    const count = pending.length;
    const names = new Map(
      pending.map(({ id, person }) => [id, fullName(person)]),
    );
    const sums = [...new Set(pending.map(({ currency }) => currency))].map(
      code =>
        format.money(
          sumDecimals(
            pending.flatMap(({ currency, gross }) =>
              currency === code ? gross : [],
            ),
          ),
          code,
        ),
    );
    const agreed = await confirm({
      title: periodT('markPaid.title', { amount: format.list(sums) }),
      body: periodT('markPaid.body', { count }),
      confirmLabel: periodT('markPaid.confirm', { count }),
    });
    if (
      agreed &&
      (await run({ body: { ids: [...names.keys()] } }, id => names.get(id)))
    ) {
      onMarked();
    }
  }

  return (
    <Button
      disabled={pending.length === 0}
      loading={isPending}
      onClick={markPaid}
    >
      {t(pending.length > 0 ? 'markPaid' : 'allPaid')}
    </Button>
  );
}

/** The payments of one period, or of one person. */
export function PaymentTable(): React.JSX.Element {
  const t = useT();
  const words = usePayrollT();
  const format = useFormat();
  const navigate = useNavigate();
  const common = useCommonColumns({ sortable: true });
  const [filters, setFilters] = useFilters(paymentFilters);
  const { sort = filters.periodEnd ? 'name' : '-period' } = filters;
  const list = useList(
    api.browsePayments,
    { query: { ...filters, sort } },
    { dependsOn: ['payments', 'talent'] },
  );

  const columns: Column<NamedPayment>[] = [
    ...common.person,
    {
      id: 'period',
      header: words('period'),
      width: 200,
      hideBelow: filters.periodEnd ? Infinity : 0,
      sortable: true,
      value: row => format.period(row.periodStart, row.periodEnd),
    },
    {
      id: 'status',
      header: t('common.status'),
      width: 120,
      value: row => words(row.status),
      cell: row => <PaymentStatus status={row.status} />,
    },
    {
      id: 'payDate',
      header: words('payDate'),
      kind: 'day',
      width: 124,
      hideBelow: 900,
      value: row => row.payDate,
    },
    {
      ...common.money<NamedPayment>(
        'expenses',
        words('expenses'),
        row => row.expenses,
      ),
      hideBelow: 780,
    },
    {
      ...common.money<NamedPayment>('gross', words('total'), row => row.gross),
      sortable: true,
    },
    common.currency,
  ];

  return (
    <DataTable
      label={t('payments')}
      list={list}
      columns={columns}
      sortedByServer
      sort={sort}
      onSort={order =>
        setFilters({ sort: paymentFilters.shape.sort.parse(order) })
      }
      onOpen={({ id }) =>
        navigate({
          to: '/payroll/payments/$id',
          params: { id },
          search: true,
          resetScroll: false,
        })
      }
      bulkActions={(selected, clear) => (
        <MarkPaidButton selected={selected} onMarked={clear} />
      )}
      empty={
        <NoMatches onClear={() => navigate({ to: '/payroll/payments' })} />
      }
    />
  );
}
