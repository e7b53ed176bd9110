import * as z from 'zod';
import { applicationSchema } from './application';
import { suitabilitySchema } from './crew';
import { documentSchema } from './document';
import { expenseSchema } from './expense';
import { hoursQuerySchema } from './hours-query';
import { personOutlineSchema, shiftOutlineSchema } from './outlines';
import { profileSchema } from './profile';
import { shiftSchema } from './shift';
import * as stored from './stored';
import { timeOffSchema } from './time-off';
import { timesheetSchema } from './timesheet';

/** In the list's order, the most pressing first. */
export const TO_DO_KINDS = [
  'drop_out',
  'failing_booking',
  'unfilled_shift',
  'application',
  'hours_query',
  'held_timesheet',
  'expense',
  'document',
  'time_off',
  'deletion_request',
] as const;
export type ToDoKind = (typeof TO_DO_KINDS)[number];

/** Counting stops here, for each kind. */
export const MAX_TO_DO_COUNT = 100;

const ofPerson = z.object({ id: stored.id, person: personOutlineSchema });
const onShift = ofPerson.extend({ shift: shiftOutlineSchema });
const judged = ofPerson.extend({
  shift: shiftSchema,
  application: applicationSchema,
  suitability: suitabilitySchema,
});

/** Something that waits for the agency, with what it takes to decide it. Its `id` is that of the record to decide. */
export const toDoSchema = z.discriminatedUnion('kind', [
  onShift.extend({
    kind: z.literal('drop_out'),
    application: applicationSchema,
    waitingCount: z.int(),
  }),
  judged.extend({ kind: z.literal('failing_booking') }),
  z.object({
    kind: z.literal('unfilled_shift'),
    id: stored.id,
    shift: shiftSchema,
    /** The latest few, and of the applicants the first few. */
    droppedOut: z.array(personOutlineSchema),
    waiting: z.array(ofPerson),
    waitingCount: z.int(),
    openOffers: z.int(),
  }),
  judged.extend({ kind: z.literal('application') }),
  onShift.extend({
    kind: z.literal('hours_query'),
    query: hoursQuerySchema,
  }),
  onShift.extend({
    kind: z.literal('held_timesheet'),
    timesheet: timesheetSchema,
  }),
  ofPerson.extend({
    kind: z.literal('expense'),
    shift: shiftOutlineSchema.nullable(),
    expense: expenseSchema,
    similar: expenseSchema.nullable(),
  }),
  ofPerson.extend({ kind: z.literal('document'), document: documentSchema }),
  ofPerson.extend({
    kind: z.literal('time_off'),
    /** Either `requested`, or approved and with `takeBackRequestedAt`. */
    timeOff: timeOffSchema,
    /** Their bookings on those days that have not ended. */
    booked: z.array(shiftOutlineSchema),
  }),
  ofPerson.extend({
    kind: z.literal('deletion_request'),
    profile: profileSchema,
    booked: z.array(shiftOutlineSchema),
    /** How many timesheets and expenses have yet to be decided or paid. */
    openTimesheets: z.int(),
    openExpenses: z.int(),
  }),
]);
export type ToDo<Kind extends ToDoKind = ToDoKind> = Extract<
  z.infer<typeof toDoSchema>,
  { kind: Kind }
>;

export const toDoCountsSchema = z.object({
  /** Only of the kinds that the caller may decide. */
  counts: z.partialRecord(z.enum(TO_DO_KINDS), z.int()),
  /** Whether the agency has any of each yet. */
  setUp: z.object({
    payRules: z.boolean(),
    people: z.boolean(),
    venues: z.boolean(),
    shifts: z.boolean(),
  }),
});
export type ToDoCounts = z.infer<typeof toDoCountsSchema>;
