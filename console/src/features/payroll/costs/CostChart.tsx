import type { CostRow } from '@callmark/contract';
import { BarChart } from '@mantine/charts';
import '@mantine/charts/styles.layer.css';
import { useFormat } from '../../../lib/format';
import { useT as usePayrollT } from '../locale';
import { useT } from './locale';

const LONGEST_LABEL = 24;

interface CostChartProps {
  title: string;
  /** A week with no work has only its label. */
  bars: (Partial<CostRow> & { label: string })[];
  measure: 'total' | 'hours';
  /** Bars lie on their side where they are named, and stand where they follow each other in time. */
  isRanking: boolean;
  height: number;
}

function shortened(label: string): string {
  return label.length > LONGEST_LABEL
    ? `${label.slice(0, LONGEST_LABEL - 1)}…`
    : label;
}

export function CostChart({
  title,
  bars,
  measure,
  isRanking,
  height,
}: CostChartProps): React.JSX.Element {
  const t = useT();
  const words = usePayrollT();
  const format = useFormat();
  const series =
    measure === 'hours'
      ? ([{ name: 'hours', label: words('hours'), color: 'accent.6' }] as const)
      : ([
          { name: 'wages', label: words('wages'), color: 'accent.6' },
          { name: 'expenses', label: words('expenses'), color: 'info.6' },
          { name: 'held', label: t('held'), color: 'warning.6' },
        ] as const);
  const figures = { tickFormatter: (value: number) => format.number(value) };
  const names = {
    width: 190,
    interval: 0,
    tickFormatter: (label: string) =>
      shortened(label).replaceAll(' ', '\u00a0'),
  };

  return (
    <BarChart
      h={height}
      type="stacked"
      withLegend
      dataKey="label"
      maxBarWidth={isRanking ? 20 : 44}
      orientation={isRanking ? 'vertical' : 'horizontal'}
      gridAxis={isRanking ? 'y' : 'x'}
      gridColor="var(--line)"
      textColor="var(--muted)"
      tickLine="none"
      strokeDasharray={0}
      series={[...series]}
      data={bars.map(bar => ({
        label: bar.label,
        ...Object.fromEntries(
          series.map(({ name }) => [name, Number(bar[name] ?? 0)]),
        ),
      }))}
      valueFormatter={value =>
        (measure === 'hours' ? format.hours : format.money)(String(value))
      }
      xAxisProps={isRanking ? figures : undefined}
      yAxisProps={isRanking ? names : figures}
      barChartProps={{ title, desc: t('chartHint') }}
    />
  );
}
