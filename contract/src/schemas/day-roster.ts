import * as z from 'zod';
import { LIMITS } from '../limits';
import { applicationSchema } from './application';
import { attendanceSchema } from './attendance';
import * as field from './fields';
import { personOutlineSchema, shiftOutlineSchema } from './outlines';
import * as stored from './stored';
import { timesheetSchema } from './timesheet';

/** In the roster's order, which puts first those who need somebody to act. */
export const PRESENCES = [
  'late',
  'missing_check_out',
  'missing_check_in',
  'expected',
  'in',
  'out',
  'no_show',
] as const;
export type Presence = (typeof PRESENCES)[number];

/** One person on one shift. Its `id` is their booking's. */
export const rosterEntrySchema = applicationSchema
  .pick({
    id: true,
    shiftId: true,
    confirmedAt: true,
    releaseRequestedAt: true,
  })
  .extend({
    person: personOutlineSchema,
    presence: z.enum(PRESENCES),
    attendance: attendanceSchema
      .pick({
        checkInAt: true,
        checkInDistanceM: true,
        checkInPhotoKey: true,
        checkInNote: true,
        checkOutAt: true,
        flagReasons: true,
      })
      .nullable(),
    timesheet: timesheetSchema
      .pick({
        id: true,
        updatedAt: true,
        holdReason: true,
        decidedBy: true,
        startAt: true,
        endAt: true,
        attempts: true,
      })
      .nullable(),
    /** For a missing check-out: the times that would be paid had they checked out at the shift's end. */
    toPlannedEnd: z
      .object({
        startAt: stored.instant,
        endAt: stored.instant,
        breakMin: z.int(),
        hours: stored.decimal,
      })
      .nullable(),
  });
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

export const dayRosterSchema = z.object({
  day: stored.day,
  /** All of the day's, whatever the filters. A presence that nobody has is left out of `counts`. */
  shifts: z.array(
    shiftOutlineSchema.extend({
      counts: z.partialRecord(z.enum(PRESENCES), z.int()),
    }),
  ),
  crew: z.array(rosterEntrySchema),
  /** More people match than `limit`. */
  hasMore: z.boolean(),
});
export type DayRoster = z.infer<typeof dayRosterSchema>;

export const dayRosterQuerySchema = z.object({
  day: field.day.optional(),
  eventId: field.id.optional(),
  shiftId: field.id.optional(),
  presence: z.enum(PRESENCES).optional(),
  search: field.line.optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LIMITS.bulkItems)
    .default(LIMITS.pageSize),
});
