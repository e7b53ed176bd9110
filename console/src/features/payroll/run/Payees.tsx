import type { PayPreview } from '@callmark/contract';
import { useNavigate } from '@tanstack/react-router';
import { useEffect, useMemo, useState } from 'react';
import { StatusPill } from '../../../components/display/StatusPill';
import { NoMatches } from '../../../components/feedback/NoMatches';
import { SearchInput } from '../../../components/inputs/SearchInput';
import { Section } from '../../../components/layout/Section';
import type { Column } from '../../../components/table/columns';
import { DataTable } from '../../../components/table/DataTable';
import { matchesSearch, useFilters } from '../../../lib/filters';
import { fullName } from '../../../lib/format';
import type { List } from '../../../lib/list';
import { useCommonColumns } from '../columns';
import { runFilters } from '../filters';
import { useT as usePayrollT } from '../locale';
import { useT } from './locale';

type Row = PayPreview['payees'][number];

export function Payees({ list }: { list: List<Row> }): React.JSX.Element {
  const t = useT();
  const words = usePayrollT();
  const navigate = useNavigate();
  const [{ sort = 'name' }, setFilters] = useFilters(runFilters);
  const [search, setSearch] = useState('');
  const isShort = Boolean(list.loadMore);
  const rows = useMemo(() => {
    if (!search) {
      return list.rows;
    }
    return isShort
      ? undefined
      : list.rows?.filter(({ person }) =>
          matchesSearch(search, fullName(person), person.payrollRef ?? ''),
        );
  }, [list.rows, search, isShort]);

  useEffect(() => {
    if (search) {
      list.loadMore?.();
    }
  }, [search, list]);

  const owes = (row: Row): boolean => Number(row.gross) < 0;
  function remarkOn(row: Row): string {
    if (owes(row)) {
      return t('owes');
    }
    return row.corrected ? words('correction') : '';
  }

  const figure = (
    id: 'hours' | 'wages' | 'expenses' | 'gross',
    hideBelow: number,
  ): Column<Row> => ({
    id,
    hideBelow,
    header: words(id === 'gross' ? 'total' : id),
    kind: id === 'hours' ? 'hours' : 'money',
    width: 116,
    sortable: true,
    value: row => row[id],
  });
  const columns: Column<Row>[] = [
    ...useCommonColumns({ sortable: true }).person,
    {
      id: 'remarks',
      header: t('remarks'),
      width: 160,
      hideBelow: 560,
      sortable: true,
      value: remarkOn,
      cell: row =>
        remarkOn(row) && (
          <StatusPill tone={owes(row) ? 'danger' : 'info'}>
            {remarkOn(row)}
          </StatusPill>
        ),
    },
    figure('hours', 420),
    figure('wages', 860),
    figure('expenses', 700),
    figure('gross', 0),
  ];

  return (
    <Section
      title={t('whoIsPaid')}
      actions={
        <SearchInput
          label={t('common.search')}
          value={search}
          onChange={setSearch}
        />
      }
    >
      <DataTable
        label={t('whoIsPaid')}
        list={{ ...list, rows }}
        columns={columns}
        idOf={row => row.person.id}
        sort={sort}
        sortedByServer={sort === 'name'}
        onSort={order => setFilters({ sort: order })}
        onOpen={({ person: { id } }) =>
          navigate({
            to: '/payroll/owed/$id',
            params: { id },
            search: true,
            resetScroll: false,
          })
        }
        empty={<NoMatches onClear={() => setSearch('')} />}
      />
    </Section>
  );
}
