import type { Day } from '@callmark/contract';
import type { ReactNode } from 'react';
import { useFormat } from '../../../lib/format';
import classes from './DayGrid.module.css';

const MIN_DAY_WIDTH = 104;
const MIN_HEADER_WIDTH = 140;

interface DayGridProps {
  /** What each row is. It heads the first column. */
  rowLabel: string;
  days: Day[];
  /** Under a day's name. */
  noteOf?: (day: Day) => ReactNode;
  rows: {
    key: string;
    name: ReactNode;
    detail?: string;
    cellOf: (day: Day) => ReactNode;
  }[];
}

/** Only sideways, and only in a frame too narrow to show today at first. */
function reveal(today: HTMLElement | null): void {
  const frame = today?.closest('[data-table]');
  if (today && frame) {
    frame.scrollLeft ||=
      today.offsetLeft + today.offsetWidth - frame.clientWidth;
  }
}

export function DayGrid({
  rowLabel,
  days,
  noteOf,
  rows,
}: DayGridProps): React.JSX.Element {
  const format = useFormat();
  const today = format.today();
  return (
    <table
      className={classes.grid}
      style={{ minWidth: MIN_HEADER_WIDTH + days.length * MIN_DAY_WIDTH }}
    >
      <thead>
        <tr>
          <th scope="col">{rowLabel}</th>
          {days.map(day => (
            <th
              key={day}
              ref={day === today ? reveal : undefined}
              scope="col"
              aria-current={day === today ? 'date' : undefined}
            >
              <span className={classes.day}>{format.day(day)}</span>
              {noteOf?.(day)}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map(({ key, name, detail, cellOf }) => (
          <tr key={key}>
            <th scope="row">
              <span className={classes.name}>{name}</span>
              <span className={classes.detail} title={detail}>
                {detail}
              </span>
            </th>
            {days.map(day => (
              <td key={day}>{cellOf(day)}</td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

/** The border in which a grid scrolls, and which holds its loading and empty states. */
export function GridFrame({
  isBusy,
  children,
}: {
  isBusy?: boolean;
  children: ReactNode;
}): React.JSX.Element {
  return (
    <div
      className={classes.frame}
      aria-busy={isBusy || undefined}
      data-table
      data-scroll-restoration-id="days"
    >
      {children}
    </div>
  );
}
