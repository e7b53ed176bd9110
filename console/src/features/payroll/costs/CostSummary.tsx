import {
  addDays,
  type COST_GROUPINGS,
  type CostRow,
  daysBetween,
  sumDecimals,
} from '@callmark/contract';
import { Group, SegmentedControl, Text } from '@mantine/core';
import { Card } from '../../../components/layout/Card';
import { useFilters } from '../../../lib/filters';
import { useFormat } from '../../../lib/format';
import { Figures } from '../Figures';
import { costFilters } from '../filters';
import { useT as usePayrollT } from '../locale';
import { CostChart } from './CostChart';
import { useT } from './locale';

const MOST_RANKED = 10;

interface CostSummaryProps {
  by: (typeof COST_GROUPINGS)[number];
  rows: (CostRow & { label: string })[];
}

/** From the first week that has work to the last, with those between that have none. */
function everyWeekOf(
  rows: readonly CostRow[],
): (Partial<CostRow> & { key: string })[] {
  const byKey = new Map(rows.map(row => [row.key, row]));
  const [first = '', last = first] = [rows[0]?.key, rows.at(-1)?.key];
  return Array.from(
    { length: daysBetween(first, last) / 7 + 1 },
    (_, index) => {
      const key = addDays(first, 7 * index);
      return byKey.get(key) ?? { key };
    },
  );
}

export function CostSummary({ by, rows }: CostSummaryProps): React.JSX.Element {
  const t = useT();
  const words = usePayrollT();
  const format = useFormat();
  const [{ measure = 'total' }, setFilters] = useFilters(costFilters);
  const sumOf = (
    name: 'total' | 'wages' | 'expenses' | 'held' | 'hours',
  ): string => sumDecimals(rows.map(row => row[name]));
  const isRanking = by !== 'week';
  const bars = isRanking
    ? [...rows]
        .sort((a, b) => Number(b[measure]) - Number(a[measure]))
        .slice(0, MOST_RANKED)
    : everyWeekOf(rows).map(week => ({
        ...week,
        label: format.dayAndMonth(week.key),
      }));

  return (
    <Card>
      <Group justify="space-between">
        <Figures
          figures={[
            [t('totalCost'), format.money(sumOf('total'))],
            [words('wages'), format.money(sumOf('wages'))],
            [words('expenses'), format.money(sumOf('expenses'))],
            [t('held'), format.money(sumOf('held'))],
            [words('hours'), format.decimal(sumOf('hours'))],
          ]}
        />
        <SegmentedControl<typeof measure>
          data-screen-only
          aria-label={t('show')}
          data={(['total', 'hours'] as const).map(value => ({
            value,
            label: t(`measure.${value}`),
          }))}
          value={measure}
          onChange={value => setFilters({ measure: value })}
        />
      </Group>
      <CostChart
        title={t(`title.${by}`)}
        bars={bars}
        measure={measure}
        isRanking={isRanking}
      />
      <Text size="xs" c="dimmed">
        {bars.length < rows.length && t('largest', { count: bars.length })}{' '}
        {t('counts')}
      </Text>
    </Card>
  );
}
