import * as z from 'zod';
import { pageQuerySchema } from './lists';
import * as stored from './stored';

export const CHANGE_KINDS = [
  // The agency's settings, or the caller's own staff record.
  'account',
  'staff',
  'audit',
  'talent',
  'availability',
  'timeOff',
  'documents',
  'qualifications',
  'qualificationChecks',
  'venues',
  'events',
  'shifts',
  'applications',
  'offers',
  'messages',
  'forms',
  'formResponses',
  'attendance',
  'refusedAttendance',
  'timesheets',
  'hoursQueries',
  'expenses',
  'payRules',
  'adjustments',
  'payments',
] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

export const changesQuerySchema = z.object({
  since: pageQuerySchema.shape.updatedSince,
});

export const changesSchema = z.object({
  kinds: z.array(z.enum(CHANGE_KINDS)),
  /** The `since` for next time. */
  asOf: stored.text,
});
