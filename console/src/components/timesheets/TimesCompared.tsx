import { dayOf, type TimesheetEvidence, toMs } from '@callmark/contract';
import { inOneLine, useFormat } from '../../lib/format';
import type { Tone } from '../../theme/colors';
import { useT } from './locale';
import { plannedHoursOf } from './plan';
import { useSpanWords } from './span-words';
import classes from './TimesCompared.module.css';

interface Row {
  name: 'planned' | 'clocked' | 'asked' | 'paid';
  tone: Tone;
  startAt?: string | null;
  endAt?: string | null;
  breakMin?: number;
  hours?: string | null;
}

function rowsOf({
  shift,
  attendance,
  queries,
  timesheet,
}: TimesheetEvidence): Row[] {
  return [
    {
      name: 'planned',
      tone: 'muted',
      startAt: shift.callTime,
      endAt: shift.endTime,
      breakMin: shift.breakMin,
      hours: plannedHoursOf(shift),
    },
    {
      name: 'clocked',
      tone: 'info',
      startAt: attendance?.checkInAt,
      endAt: attendance?.checkOutAt,
      hours: attendance?.hours,
    },
    ...queries
      .filter(({ status }) => status === 'open')
      .map((query): Row => ({ ...query, name: 'asked', tone: 'warning' })),
    { ...timesheet, name: 'paid', tone: 'accent' },
  ];
}

/** Planned, clocked and paid times, each drawn on one scale. */
export function TimesCompared({
  evidence,
}: {
  evidence: TimesheetEvidence;
}): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const spanWords = useSpanWords();
  const rows = rowsOf(evidence);
  const edges = rows
    .flatMap(({ startAt, endAt }) => [startAt, endAt])
    .flatMap(edge => (edge ? toMs(edge) : []));
  const [first, last] = [Math.min(...edges), Math.max(...edges)];
  const share = (ms: number): string => `${(100 * ms) / (last - first)}%`;
  const shiftDay = dayOf(evidence.shift.callTime, format.zone);
  const decidedBy = evidence.timesheet?.decidedBy;

  function detailOf({ name, startAt, breakMin }: Row): string {
    return inOneLine(
      startAt &&
        dayOf(startAt, format.zone) !== shiftDay &&
        format.date(startAt),
      Boolean(breakMin) && t('times.withBreak', { minutes: breakMin }),
      name === 'paid' && decidedBy && t(`decidedBy.${decidedBy}`),
    );
  }

  return (
    <div className={classes.frame}>
      <table className={classes.times} aria-label={t('times.title')}>
        <tbody>
          {rows.map(row => (
            <tr key={row.name} data-tone={row.tone}>
              <th scope="row">{t(`times.${row.name}`)}</th>
              <td
                className={classes.span}
                data-empty={!row.startAt || undefined}
              >
                {spanWords(row.startAt, row.endAt) || t('times.nothing')}
                <small>{detailOf(row)}</small>
              </td>
              <td className={classes.drawing}>
                <div className={classes.track}>
                  {row.startAt && (
                    <div
                      className={classes.bar}
                      data-open={!row.endAt || undefined}
                      style={{
                        left: share(toMs(row.startAt) - first),
                        right: share(last - toMs(row.endAt ?? last)),
                      }}
                    />
                  )}
                </div>
              </td>
              <td className={classes.hours}>
                {row.hours && format.hours(row.hours)}
              </td>
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
