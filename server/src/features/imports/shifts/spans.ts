import {
  addDays,
  clockOf,
  dayOf,
  daysBetween,
  HOUR_MS,
  MINUTE_MS,
  minutesOf,
  type Shift,
  toIso,
} from '@callmark/contract';
import { clocksOf, type WrittenTime } from '../cells/times';
import type { Run } from '../job';
import { attempt, faultAt, type Row } from '../rows';
import type { ShiftValues } from './readers';

export type Span = Pick<Shift, 'callTime' | 'endTime'>;

export const START = ['callTime', 'times'];
export const END = ['endTime', 'times'];

const HALF_DAY_MS = 12 * HOUR_MS;
const LONG_SHIFT_MS = 16 * HOUR_MS;

export function startOf(values: ShiftValues): WrittenTime | undefined {
  return values.callTime ?? values.times?.[0];
}

export function endOf(values: ShiftValues): WrittenTime | undefined {
  return values.endTime ?? values.times?.[1];
}

function isAfternoon(time?: WrittenTime): boolean {
  return time?.style === '24h' && time.ms >= HALF_DAY_MS + HOUR_MS;
}

/** 9:00 to 5:30 is more likely a day's work than twenty hours. */
function mayEndInAfternoon(start: WrittenTime, end: WrittenTime): boolean {
  const overnightMs = end.ms + 2 * HALF_DAY_MS - start.ms;
  return (
    end.style !== '12h' &&
    end.ms >= HOUR_MS &&
    end.ms + HALF_DAY_MS > start.ms &&
    (end.style === 'short' || overnightMs > LONG_SHIFT_MS)
  );
}

function asWritten(
  instant: string,
  zone: string,
): WrittenTime & { day: string } {
  const ms = minutesOf(clockOf(instant, zone)) * MINUTE_MS;
  return { day: dayOf(instant, zone), ms, style: '12h' };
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
  const uses24Hours = rows.some(
    ({ values }) => isAfternoon(startOf(values)) || isAfternoon(endOf(values)),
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
    const isDoubtful =
      start.style === 'bare' ||
      end.style === 'bare' ||
      (isOvernight && mayEndInAfternoon(start, end));
    // In `6 to 11pm`, the start is not on the 24-hour clock, whatever the other rows use.
    const sharesHalf =
      end !== was?.end &&
      end.style === '12h' &&
      !start.day &&
      ['bare', 'short'].includes(start.style) &&
      (isOvernight || start.ms + HALF_DAY_MS < end.ms);
    if (sharesHalf || (isDoubtful && !uses24Hours)) {
      const fields = sharesHalf || start.style === 'bare' ? START : END;
      faultAt(run, source, fields, { code: 'morning_or_evening' });
      return null;
    }

    const endDay = givenEndDay ?? (isOvernight ? addDays(day, 1) : day);
    const call = attempt(run, source, START, () => instantOf(day, start));
    const finish = attempt(run, source, END, () => instantOf(endDay, end));
    if (call === undefined || finish === undefined) {
      return null;
    }
    if (isOvernight && finish - call > LONG_SHIFT_MS) {
      run.findings.warn({ code: 'long_shift' }, source);
    }
    return { callTime: toIso(call), endTime: toIso(finish) };
  };
}
