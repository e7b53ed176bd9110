import * as z from 'zod';
import { BOOKING_CHECKS } from '../../rules/booking-checks';
import { applicationSchema } from '../../schemas/application';
import {
  dayRosterQuerySchema,
  dayRosterSchema,
} from '../../schemas/day-roster';
import { requiredText } from '../../schemas/fields';
import { pageQuerySchema } from '../../schemas/lists';
import { TO_DO_KINDS, toDoCountsSchema, toDoSchema } from '../../schemas/to-do';
import { agencyEndpoint as agency, byId } from '../endpoint';

export const todayEndpoints = {
  getToDo: agency('GET', '/agency/to-do', {
    summary: 'List what waits for a decision',
    permission: 'people.read',
    query: pageQuerySchema
      .omit({ updatedSince: true })
      .extend({ kind: z.enum(TO_DO_KINDS).optional() }),
    response: z.object({
      items: z.array(toDoSchema),
      next: z.string().nullable(),
    }),
    description:
      'Only the kinds that the caller may decide, the most pressing first. Within a kind, the soonest shift or the oldest request leads. An `unfilled_shift` is called within 72 hours, or lost someone in the last 30 days who has not been replaced. A `failing_booking` no longer passes a check, or lies on approved time off. Applicants to a full shift are its waiting list, and are not listed.',
  }),
  getToDoCounts: agency('GET', '/agency/to-do/counts', {
    summary: 'Count what waits for a decision',
    permission: 'people.read',
    response: toDoCountsSchema,
    description:
      'Each kind is counted up to 100. `setUp` says how far a new agency has come.',
  }),
  overrideChecks: agency('POST', '/agency/applications/:id/override', {
    summary: 'Keep a booking that has stopped passing a check',
    permission: 'shifts.write',
    params: byId,
    body: z.object({
      reason: requiredText,
      checks: z
        .array(z.enum(BOOKING_CHECKS))
        .max(BOOKING_CHECKS.length)
        .optional(),
    }),
    response: applicationSchema,
    description:
      'Sets aside the checks that it now fails, with the reason in the audit trail. Nobody is told. `checks` are those that you saw fail, and any other is `changed`. Nothing overrides approved time off. Safe to repeat.',
    refusals: [
      'wrong_state',
      'changed',
      'overlaps_booking',
      'overlaps_time_off',
    ],
  }),
  getDayRoster: agency('GET', '/agency/roster', {
    summary: "See who is expected, late, in or out on a day's shifts",
    permission: 'roster.read',
    query: dayRosterQuerySchema,
    response: dayRosterSchema,
    description:
      "Of each shift that falls on any part of `day`, by default today, and of tomorrow's once their check-in is open. Whoever has been late longest comes first, and of those in or out the most recent. Someone is `late` from the call time, and `missing_check_in` once the shift has ended. People change places as they arrive, so there is no cursor: raise `limit`, or filter.",
  }),
};
