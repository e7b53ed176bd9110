import * as z from 'zod';
import { attendanceSchema, refusedAttendanceSchema } from './attendance';
import { hoursQuerySchema } from './hours-query';
import { shiftOutlineSchema } from './outlines';
import { profileSchema } from './profile';
import { shiftSchema } from './shift';
import * as stored from './stored';
import { HOLD_REASONS, timesheetSchema } from './timesheet';

/** Whom a timesheet or a payment is for. */
export const payeeSchema = profileSchema.pick({
  id: true,
  firstName: true,
  lastName: true,
  payrollRef: true,
});
export type Payee = z.infer<typeof payeeSchema>;

/** A shift as it was planned. */
export const plannedWorkSchema = shiftOutlineSchema.extend({
  breakMin: z.int(),
});

export const namedTimesheetSchema = timesheetSchema.extend({
  person: payeeSchema,
  shift: plannedWorkSchema,
  flagReasons: attendanceSchema.shape.flagReasons,
  /** Some payment has a line for it, so whatever is `owed` is a correction. */
  onPayment: z.boolean(),
});
export type NamedTimesheet = z.infer<typeof namedTimesheetSchema>;

export const holdCountsSchema = z.object({
  holds: z.array(z.object({ reason: z.enum(HOLD_REASONS), count: z.int() })),
  /** More are held than were counted. */
  capped: z.boolean(),
});
export type HoldCounts = z.infer<typeof holdCountsSchema>;

/** All that bears on one person's hours on one shift. */
export const timesheetEvidenceSchema = z.object({
  person: payeeSchema,
  shift: shiftSchema,
  timesheet: namedTimesheetSchema.nullable(),
  attendance: attendanceSchema.nullable(),
  /** Refused check-ins and check-outs, and second ones, earliest first. */
  attempts: z.array(refusedAttendanceSchema),
  /** Newest first. */
  queries: z.array(hoursQuerySchema),
  /** The person's other work whose planned, clocked or paid times overlap this one's. */
  overlapping: z.array(namedTimesheetSchema),
  /** Times to start a decision from: those that are paid, or else what was clocked, completed from the plan. */
  suggested: z.object({
    startAt: stored.instant,
    endAt: stored.instant,
    breakMin: z.int(),
  }),
  /** What the pay rules top this work up to. */
  minimumHours: stored.decimal.nullable(),
  /** Whether that is due even if the person left early. */
  minimumDue: z.boolean(),
});
export type TimesheetEvidence = z.infer<typeof timesheetEvidenceSchema>;
