import type { Timesheet } from '../../schemas/timesheet';
import { dayOf, type Moment } from '../agency-time';
import { decimalPlacesOf } from '../currencies';
import { totalOf, withHolidayPay, workedLines } from './lines';
import { overtimeLines } from './overtime';
import { overtimeWeekOf, type PayPolicy, rulesOn } from './policy';
import {
  clockedInterval,
  clockedSpan,
  figuresOf,
  type SpanFigures,
  spanWithBreak,
} from './span';
import type { PayTerms } from './work';

export type PayEstimate = SpanFigures & Pick<Timesheet, 'lines' | 'total'>;

/** Times as they are clocked, to which the shift's break and `paidFrom` apply, or as a query or a decision gives them. */
type EstimatedTimes =
  | { checkInAt: Moment; checkOutAt: Moment }
  | { startAt: Moment; endAt: Moment; breakMin: number };

/** What a shift pays if it is worked as planned, or at these times, and is the person's only one that week. */
export function estimatePay(
  shift: PayTerms,
  { ruleSets, timezone: zone, currency }: PayPolicy,
  times: EstimatedTimes = {
    checkInAt: shift.callTime,
    checkOutAt: shift.endTime,
  },
): PayEstimate {
  const day = dayOf(shift.callTime, zone);
  const rules = rulesOn(ruleSets, day);
  const tariff = { rules, zone, places: decimalPlacesOf(currency) };
  const span =
    'checkInAt' in times
      ? clockedSpan(
          clockedInterval(shift, rules, times.checkInAt, times.checkOutAt),
          shift,
        )
      : spanWithBreak(times.startAt, times.endAt, times.breakMin);
  const worked = workedLines(shift, span, tariff);
  const week = overtimeWeekOf(ruleSets, day);
  const overtime = week
    ? overtimeLines([{ day, lines: worked }], week.rule, tariff.places).flat()
    : [];
  const lines = withHolidayPay([...worked, ...overtime], tariff);
  return { ...figuresOf(span), lines, total: totalOf(lines) };
}
