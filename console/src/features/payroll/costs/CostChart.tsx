import type { CostRow } from '@callmark/contract';
import { Tooltip } from '@mantine/core';
import { max, min, nice, sum, ticks } from 'd3-array';
import type { CSSProperties, ReactNode } from 'react';
import { useFormat } from '../../../lib/format';
import { useT as usePayrollT } from '../locale';
import classes from './CostChart.module.css';
import { useT } from './locale';

const TICKS = 4;
/** Of more weeks than this, only some are named. */
const MOST_NAMED = 13;

const PARTS = {
  total: ['wages', 'expenses', 'held'],
  hours: ['hours'],
} as const;

type Part = (typeof PARTS)[keyof typeof PARTS][number];
type Bar = Partial<CostRow> & { key: string; label: string };

interface CostChartProps {
  title: string;
  /** A week with no work has only its key and label. */
  bars: Bar[];
  measure: keyof typeof PARTS;
  /** Bars lie on their side where they are named, and stand where they follow each other in time. */
  isRanking: boolean;
}

/** A picture of the table below it, which gives a keyboard or a screen reader the same figures. */
export function CostChart({
  title,
  bars,
  measure,
  isRanking,
}: CostChartProps): React.JSX.Element {
  const t = useT();
  const words = usePayrollT();
  const format = useFormat();
  const parts: readonly Part[] = PARTS[measure];
  const inUnits = measure === 'hours' ? format.hours : format.money;
  const nameOf = (part: Part): ReactNode => (
    <span key={part} className={classes.name} data-part={part}>
      {part === 'held' ? t(part) : words(part)}
    </span>
  );

  // A deduction can leave wages below nothing, so each sign is stacked away from zero.
  const stacks = bars.map(bar => {
    const values = parts.map(part => Number(bar[part] ?? 0));
    return values.map((value, index) => {
      const base = sum(values.slice(0, index).filter(each => each * value > 0));
      return [base, base + value] as const;
    });
  });
  const edges = stacks.flat(2);
  const [low, high] = nice(min(edges) ?? 0, max(edges) || 1, TICKS);
  const spanOf = (a: number, b = a): CSSProperties =>
    ({
      '--from': `${(100 * (Math.min(a, b) - low)) / (high - low)}%`,
      '--size': `${(100 * Math.abs(b - a)) / (high - low)}%`,
    }) as CSSProperties;
  const step = Math.ceil(bars.length / MOST_NAMED);

  return (
    <div
      role="img"
      aria-label={title}
      className={classes.chart}
      data-ranking={isRanking}
    >
      <div className={classes.legend}>{parts.map(nameOf)}</div>
      <div className={classes.plot}>
        {ticks(low, high, TICKS).map(tick => (
          <small key={tick} className={classes.tick} style={spanOf(tick)}>
            <span>{format.number(tick)}</span>
          </small>
        ))}
        {bars.map((bar, index) => (
          <Tooltip.Floating
            key={bar.key}
            className={classes.figures}
            label={
              <>
                <strong>{bar.label}</strong>
                {parts.map(part => (
                  <div key={part}>
                    {nameOf(part)}
                    {inUnits(bar[part] ?? '0')}
                  </div>
                ))}
              </>
            }
          >
            <div className={classes.bar} data-named={index % step === 0}>
              <span className={classes.label}>{bar.label}</span>
              {stacks[index]?.map(([a, b], at) => (
                <i key={at} data-part={parts[at]} style={spanOf(a, b)} />
              ))}
            </div>
          </Tooltip.Floating>
        ))}
      </div>
    </div>
  );
}
