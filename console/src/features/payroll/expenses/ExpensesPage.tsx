import { EXPENSE_STATUSES, type NamedExpense } from '@callmark/contract';
import { useNavigate } from '@tanstack/react-router';
import { Receipt } from 'lucide-react';
import { api } from '../../../api';
import { StatusPill } from '../../../components/display/StatusPill';
import { TwoLines } from '../../../components/display/TwoLines';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NoMatches } from '../../../components/feedback/NoMatches';
import { SelectFilter } from '../../../components/inputs/SelectFilter';
import { useT as useReviewT } from '../../../components/reviews/locale';
import type { Column } from '../../../components/table/columns';
import { DataTable } from '../../../components/table/DataTable';
import { useFilters } from '../../../lib/filters';
import { useList } from '../../../lib/list';
import { useCommonColumns } from '../columns';
import { expenseFilters } from '../filters';
import { useT as usePayrollT } from '../locale';
import { PayrollPage } from '../PayrollPage';
import { PersonFilter } from '../PersonFilter';
import { useT } from './locale';
import { useExpenseStanding } from './standing';

export function ExpensesPage(): React.JSX.Element {
  const t = useT();
  const words = usePayrollT();
  const reviewT = useReviewT();
  const navigate = useNavigate();
  const common = useCommonColumns();
  const standingOf = useExpenseStanding();
  const [query, setFilters] = useFilters(expenseFilters);
  const list = useList(
    api.browseExpenses,
    { query },
    { dependsOn: ['expenses', 'payments'] },
  );

  const categoryOf = (row: NamedExpense): string =>
    reviewT(`expense.categories.${row.category}`);
  const columns: Column<NamedExpense>[] = [
    ...common.person,
    {
      id: 'category',
      header: t('expense'),
      value: categoryOf,
      cell: row => <TwoLines detail={row.note}>{categoryOf(row)}</TwoLines>,
    },
    {
      id: 'note',
      header: reviewT('expense.note'),
      hideBelow: Infinity,
      value: row => row.note,
    },
    {
      id: 'shift',
      header: words('shift'),
      hideBelow: 900,
      value: row => row.shift?.title,
    },
    {
      id: 'date',
      header: words('date'),
      kind: 'day',
      width: 116,
      hideBelow: 700,
      value: ({ date }) => date,
    },
    {
      id: 'standing',
      header: t('common.status'),
      width: 164,
      value: row => standingOf(row).children,
      cell: row => <StatusPill {...standingOf(row)} />,
    },
    common.money('amount', words('amount'), row => row.amount),
    common.currency,
  ];

  return (
    <PayrollPage
      tab="expenses"
      layout="table"
      filters={
        <>
          <PersonFilter />
          <SelectFilter
            label={t('common.status')}
            allLabel={words('anyStatus')}
            options={EXPENSE_STATUSES.map(value => ({
              value,
              label: reviewT(`expense.statuses.${value}`),
            }))}
            value={query.status}
            onChange={status => setFilters({ status })}
          />
        </>
      }
    >
      <DataTable
        label={words('expenses')}
        list={list}
        columns={columns}
        onOpen={({ id }) =>
          navigate({
            to: '/payroll/expenses/$id',
            params: { id },
            search: true,
            resetScroll: false,
          })
        }
        empty={
          query.status || query.talentId ? (
            <NoMatches onClear={() => navigate({ to: '/payroll/expenses' })} />
          ) : (
            <EmptyState icon={Receipt} title={t('empty')}>
              {t('emptyDetail')}
            </EmptyState>
          )
        }
      />
    </PayrollPage>
  );
}
