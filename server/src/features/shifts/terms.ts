import {
  type Cause,
  type Shift,
  type ShiftTerms,
  shiftTermsSchema,
} from '@callmark/contract';

/** Drops the rest of a shift, which a notification must not carry to someone who is not booked. */
export function termsOf(shift: ShiftTerms): ShiftTerms {
  return shiftTermsSchema.parse(shift);
}

/** Nobody agrees to terms other than those that were on their screen. */
export function whyTermsStale(
  shift: Pick<Shift, 'termsVersion'>,
  seenVersion: number | undefined,
): Cause | null {
  return seenVersion && seenVersion !== shift.termsVersion ? 'changed' : null;
}
