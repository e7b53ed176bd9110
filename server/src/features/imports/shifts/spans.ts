import {
  addDays,
  clockOf,
  dayOf,
  daysBetween,
  HOUR_MS,
  memoize,
  MINUTE_MS,
  minutesOf,
  type Shift,
  toIso,
} from '@callmark/contract';
import { clocksOf, type WrittenTime } from '../cells/times';
import type { Run } from '../job';
import { attempt, faultAt, type Row } from '../rows';
import { doubtFinder, LONG_SHIFT_MS } from './doubts';
import type { ShiftValues } from './readers';

export type Span = Pick<Shift, 'callTime' | 'endTime'>;

export const START = ['callTime', 'times'];
export const END = ['endTime', 'times'];

/** When the clocks go back. */
const LONGEST_DAY_MS = 25 * HOUR_MS;

export function startOf(values: ShiftValues): WrittenTime | undefined {
  return values.callTime ?? values.times?.[0];
}

export function endOf(values: ShiftValues): WrittenTime | undefined {
  return values.endTime ?? values.times?.[1];
}

function asWritten(
  instant: string,
  zone: string,
): WrittenTime & { day: string } {
  const ms = minutesOf(clockOf(instant, zone)) * MINUTE_MS;
  return { day: dayOf(instant, zone), ms, style: 'stored' };
}

/**
 * A function that joins a row's dates and times, taking any that it lacks from the stored shift.
 * It answers undefined if one is still missing, and null once it has reported a fault.
 */
export function spanReader(
  run: Run,
  rows: readonly Row<ShiftValues>[],
): (row: Row<ShiftValues>, stored?: Span) => Span | null | undefined {
  const zone = run.caller.agency.timezone;
  const instantOf = clocksOf(zone);
  const isoOf = memoize<number, string>(toIso);
  const doubtIn = doubtFinder(
    [startOf, endOf].flatMap(timeOf =>
      rows.flatMap(({ values }) => timeOf(values) ?? []),
    ),
  );

  return ({ source, values }, stored) => {
    const was = stored && {
      start: asWritten(stored.callTime, zone),
      end: asWritten(stored.endTime, zone),
    };
    const start = startOf(values) ?? was?.start;
    const end = endOf(values) ?? was?.end;
    const day = startOf(values)?.day ?? values.date ?? was?.start.day;
    if (!start || !end || !day) {
      return undefined;
    }

    const givenEndDay =
      endOf(values)?.day ??
      values.endDate ??
      (end === was?.end
        ? addDays(day, daysBetween(was.start.day, was.end.day))
        : undefined);
    const isOvernight = !givenEndDay && end.ms < start.ms;
    const doubt = doubtIn({ start, end, isOvernight });
    if (doubt) {
      faultAt(run, source, doubt.time === start ? START : END, doubt);
      return null;
    }

    const endDay = givenEndDay ?? (isOvernight ? addDays(day, 1) : day);
    const call = attempt(run, source, START, () => instantOf(day, start));
    const finish = attempt(run, source, END, () => instantOf(endDay, end));
    if (call === undefined || finish === undefined) {
      return null;
    }
    if (values.endDate && finish - call > LONGEST_DAY_MS) {
      faultAt(run, source, ['endDate'], { code: 'run_of_days' });
      return null;
    }
    if (isOvernight && finish - call > LONG_SHIFT_MS) {
      run.findings.warn({ code: 'long_shift' }, source);
    }
    return { callTime: isoOf(call), endTime: isoOf(finish) };
  };
}
