import * as z from 'zod';
import { profileSchema } from './profile';
import * as stored from './stored';
import { HOLD_REASONS } from './timesheet';

export const erasedProfileSchema = profileSchema.extend({
  /** What the agency has yet to do. The next pay run takes whatever else is owed. */
  settlement: z.object({
    /** Their payments that are still pending. */
    paymentIds: z.array(stored.id),
    undecided: z.array(
      z.object({
        /** Of the timesheet or the expense. */
        id: stored.id,
        code: z.enum([...HOLD_REASONS, 'unreviewed_claim']),
        shiftId: stored.id.nullable(),
        clockedHours: stored.decimal.nullable(),
        queriedHours: stored.decimal.nullable(),
        /** What is owed as it stands. Null while a timesheet has no hours. */
        amount: stored.decimal.nullable(),
        currency: stored.text,
      }),
    ),
  }),
});
