import { addDays, COST_GROUPINGS, type CostRow } from '@callmark/contract';
import { SegmentedControl } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useNavigate } from '@tanstack/react-router';
import { ChartColumn } from 'lucide-react';
import { TwoLines } from '../../../components/display/TwoLines';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { DayRangeFilter } from '../../../components/inputs/DayRangeFilter';
import type { Column } from '../../../components/table/columns';
import { DataTable } from '../../../components/table/DataTable';
import { useFilters } from '../../../lib/filters';
import { inOneLine, useFormat } from '../../../lib/format';
import { listOf } from '../../../lib/list';
import { costFilters } from '../filters';
import { useT as usePayrollT } from '../locale';
import { PayrollPage } from '../PayrollPage';
import { useUsualPeriod } from '../period/usual-period';
import { CostSummary } from './CostSummary';
import { useT } from './locale';
import { costsQuery, reportOf } from './query';

type Row = CostRow & { label: string };

function useColumns(by: (typeof COST_GROUPINGS)[number]): Column<Row>[] {
  const t = useT();
  const words = usePayrollT();
  const format = useFormat();
  const daysOf = (row: Row): string => format.period(row.firstDay, row.lastDay);
  const figure = (
    id: keyof Row,
    header: string,
    hideBelow: number,
    kind: Column<Row>['kind'] = 'money',
  ): Column<Row> => ({
    id,
    header,
    hideBelow,
    kind,
    width: 120,
    sortable: true,
    value: row => row[id],
  });
  const ofEvents: Column<Row>[] = [
    {
      id: 'client',
      header: t('by.client'),
      hideBelow: Infinity,
      value: row => row.client,
    },
    { id: 'days', header: t('days'), hideBelow: Infinity, value: daysOf },
  ];
  return [
    {
      id: 'name',
      header: t(`by.${by}`),
      sortable: true,
      kind: by === 'week' ? 'day' : undefined,
      value: row => (by === 'week' ? row.key : row.label),
      cell: row => (
        <TwoLines detail={by === 'event' && inOneLine(row.client, daysOf(row))}>
          {row.label}
        </TwoLines>
      ),
    },
    ...(by === 'event' ? ofEvents : []),
    figure('timesheets', t('timesheets'), 1000, 'number'),
    figure('hours', words('hours'), 400, 'hours'),
    figure('wages', words('wages'), 860),
    figure('expenses', words('expenses'), 700),
    figure('held', t('held'), 700),
    figure('total', words('total'), 0),
  ];
}

export function CostsPage(): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const navigate = useNavigate();
  const { weekStart, isKnown } = useUsualPeriod();
  const [filters, setFilters] = useFilters(costFilters);
  const report = reportOf(filters, weekStart);
  const { by, periodStart: from, periodEnd: to } = report;
  const { sort = by === 'week' ? '-name' : '-total' } = filters;
  const costs = useQuery({ ...costsQuery(report), enabled: isKnown });
  const rows = costs.data?.rows.map(row => ({
    ...row,
    label:
      by === 'week'
        ? format.period(row.key, addDays(row.key, 6))
        : (row.eventName ?? row.client ?? t(`none.${by}`)),
  }));

  function openTimesheets({ key, firstDay, lastDay }: Row): void {
    if (key) {
      void navigate({
        to: '/timesheets',
        search: {
          from: firstDay,
          to: lastDay,
          eventId: by === 'event' ? key : undefined,
        },
      });
    }
  }

  return (
    <PayrollPage
      tab="costs"
      filters={
        <>
          <SegmentedControl<typeof by>
            aria-label={t('groupBy')}
            data={COST_GROUPINGS.map(value => ({
              value,
              label: t(`by.${value}`),
            }))}
            value={by}
            onChange={value => setFilters({ by: value, sort: null })}
          />
          <DayRangeFilter
            label={t('days')}
            from={from}
            to={to}
            onChange={setFilters}
          />
        </>
      }
    >
      {rows && rows.length > 0 && <CostSummary by={by} rows={rows} />}
      <DataTable
        label={t(`title.${by}`)}
        list={listOf(costs, rows)}
        columns={useColumns(by)}
        idOf={row => row.key}
        sort={sort}
        onSort={order => setFilters({ sort: order })}
        onOpen={by === 'client' ? undefined : openTimesheets}
        empty={
          <EmptyState icon={ChartColumn} title={t('empty')}>
            {t('emptyDetail')}
          </EmptyState>
        }
      />
    </PayrollPage>
  );
}
