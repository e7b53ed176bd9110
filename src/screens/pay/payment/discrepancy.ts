import {
  fromHundredths,
  payFor,
  type Payment,
  toHundredths,
} from '@callmark/contract';
import { type Work, worthOf } from '../../../redux/selectors/work';

/** Why what a payment holds for a shift is not simply its hours × rate. */
export type Discrepancy =
  /** The hours changed afterwards, and a pay run has yet to add the difference. */
  | { kind: 'changed'; difference: string }
  | { kind: 'corrected'; by: Payment }
  /** The agency wrote the amount by hand. */
  | {
      kind: 'less' | 'more';
      difference: string;
      hours: string;
      expected: string;
    }
  /** The agency set fewer hours than were clocked, unasked. */
  | { kind: 'cut'; difference: string; hours: string; expected: string };

export function discrepancyOn(
  payment: Payment,
  work: Work,
): Discrepancy | null {
  const latest = work.lines[work.lines.length - 1]?.payment;
  if (latest && latest.id !== payment.id) {
    return { kind: 'corrected', by: latest };
  }
  if (work.owed) {
    return { kind: 'changed', difference: work.owed };
  }
  if (work.hours === null) {
    return null;
  }

  const paid = toHundredths(worthOf(work) ?? '0.00');
  const shortOf = (hours: string): number =>
    toHundredths(payFor(work.shift, hours)) - paid;
  const against = (
    kind: 'less' | 'more' | 'cut',
    hours: string,
  ): Discrepancy => ({
    kind,
    hours,
    expected: payFor(work.shift, hours),
    difference: fromHundredths(Math.abs(shortOf(hours))),
  });

  if (shortOf(work.hours) !== 0) {
    return against(shortOf(work.hours) > 0 ? 'less' : 'more', work.hours);
  }
  const clocked = work.attendance?.hours;
  const asked = work.queries.some(
    ({ status, hours }) => status === 'approved' && hours === work.hours,
  );
  return clocked && !asked && shortOf(clocked) > 0
    ? against('cut', clocked)
    : null;
}
