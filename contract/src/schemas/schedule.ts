import * as z from 'zod';
import { eventSchema } from './event';
import { SHIFT_STATUSES, shiftSchema } from './shift';
import * as stored from './stored';

/** Who waits for the agency's answer. A shift that is over has nobody. */
const waiting = {
  /** Always 0 for a supervisor. */
  applicants: z.int(),
  dropOuts: z.int(),
};

export const scheduledShiftSchema = shiftSchema.extend({
  ...waiting,
  client: stored.text.nullable(),
});
export type ScheduledShift = z.infer<typeof scheduledShiftSchema>;

/** How far some shifts are staffed. Cancelled ones count only toward `shifts`. */
const fillSchema = z.object({
  shifts: z.int(),
  /** `open` if any is, then `full`, then `completed`. */
  status: z.enum(SHIFT_STATUSES),
  spots: z.int(),
  filled: z.int(),
  /** The free spots of those that have not ended. */
  toFill: z.int(),
  /** The first call time of those that have any. */
  neededBy: stored.instant.nullable(),
});
export type Fill = z.infer<typeof fillSchema>;

const dayFillSchema = fillSchema.extend({ day: stored.day });

const weekCellSchema = dayFillSchema.extend({
  ...waiting,
  callTime: stored.instant,
  endTime: stored.instant,
  /** Those with the most spots to fill come first. */
  roles: z.array(stored.text),
  /** The first of its shifts. */
  shiftId: stored.id,
});
export type WeekCell = z.infer<typeof weekCellSchema>;

/** An event, or the shifts of one title that have no event. */
const weekRowSchema = z.object({
  eventId: stored.id.nullable(),
  name: stored.text,
  client: stored.text.nullable(),
  venues: z.array(stored.text),
  days: z.array(weekCellSchema),
});
export type WeekRow = z.infer<typeof weekRowSchema>;

export const scheduleWeekSchema = z.object({
  /** Totals, which count the rows past `limit` too. A day with no shift is left out. */
  days: z.array(dayFillSchema),
  rows: z.array(weekRowSchema),
  hasMore: z.boolean(),
});
export type ScheduleWeek = z.infer<typeof scheduleWeekSchema>;

/** A role, on the terms of its latest shift. */
export const usualRoleSchema = shiftSchema.pick({
  role: true,
  payRate: true,
  payUnit: true,
  qualificationIds: true,
  minimumAge: true,
});
export type UsualRole = z.infer<typeof usualRoleSchema>;

const overviewSchema = z.object({
  /** How many rows each group of the crew list has. */
  crew: z.object({
    booked: z.int(),
    applied: z.int(),
    offered: z.int(),
    off: z.int(),
  }),
  /** Booked people, each counted once. */
  people: z.int(),
  /** Those asked for, and any others that were answered. */
  forms: z.array(
    z.object({ id: stored.id, name: stored.text, responses: z.int() }),
  ),
});
export type CrewOverview = z.infer<typeof overviewSchema>;

export const eventOverviewSchema = overviewSchema.extend({
  event: eventSchema,
  fill: fillSchema.extend(waiting),
  days: z.array(stored.day),
  venues: z.array(stored.text),
});
export type EventOverview = z.infer<typeof eventOverviewSchema>;

export const shiftOverviewSchema = overviewSchema.extend({
  shift: scheduledShiftSchema,
  /** The names of those that the shift itself requires. */
  qualifications: z.array(stored.text),
  /** Work is on record, so the rate can only be corrected. */
  isWorked: z.boolean(),
});
export type ShiftOverview = z.infer<typeof shiftOverviewSchema>;

export const cancellationPreviewSchema = z.object({
  /** Those that have neither ended nor been cancelled. */
  shifts: z.int(),
  /** Booked people and applicants, each counted once. */
  told: z.int(),
  /** Their hours stay payable, and any top-up is known only once they check out. */
  checkedIn: z.int(),
  /** How many people it would owe cancellation pay. */
  owedTo: z.int(),
  /** With any holiday pay on it. */
  amount: stored.decimal,
});
export type CancellationPreview = z.infer<typeof cancellationPreviewSchema>;
