import { type ShiftTerms, shiftTermsSchema } from '@callmark/contract';

/** Drops the rest of a shift, which a notification must not carry to someone who is not booked. */
export function termsOf(shift: ShiftTerms): ShiftTerms {
  return shiftTermsSchema.parse(shift);
}
