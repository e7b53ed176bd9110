import * as z from 'zod';
import { LIMITS } from '../limits';
import * as field from './fields';
import * as stored from './stored';

/** What a column of each kind of file can hold. */
export const IMPORT_FIELDS = {
  talent: [
    'fullName',
    'firstName',
    'lastName',
    'secondLastName',
    'email',
    'phone',
    'otherPhone',
    'dateOfBirth',
    'addressLine',
    'addressLine2',
    'town',
    'state',
    'postcode',
    'payrollRef',
    'roles',
    'weeklyHoursLimit',
    'bankLast4',
    'language',
    'status',
  ],
  shifts: [
    'reference',
    'event',
    'client',
    'eventReference',
    'title',
    'role',
    'date',
    'callTime',
    'endDate',
    'endTime',
    'times',
    'breakMin',
    'spots',
    'person',
    'lastName',
    'payRate',
    'shiftRate',
    'payUnit',
    'venueName',
    'venueAddress',
    'venuePostcode',
    'mapLink',
    'venueLat',
    'venueLng',
    'qualifications',
    'minimumAge',
    'brief',
    'contactName',
    'contactPhone',
    'whatsappLink',
    'formIds',
    'status',
  ],
} as const;
export type ImportKind = keyof typeof IMPORT_FIELDS;
export type ImportField<Kind extends ImportKind = ImportKind> =
  (typeof IMPORT_FIELDS)[Kind][number];

/** A column of people may also be this and a qualification's name, and then holds its expiry. */
export const QUALIFICATION_COLUMN = 'qualification:';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const importOptionsSchema = z.strictObject({
  dryRun: z.boolean().default(false),
  /** Changes the people and shifts that are there already. */
  update: z.boolean().default(false),
  /** Takes deactivated people on again. */
  rehire: z.boolean().default(false),
  inviteLater: z.boolean().default(false),
  /** Reads an empty event, title, role, date or venue as the one above it, which is how merged cells are copied. */
  fillDown: z.boolean().default(false),
  sheet: z.string().max(LIMITS.nameLength).optional(),
  encoding: field.name.optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  /** By heading, or by position as `#3`: a field, `qualification`, `qualification:NAME` or `ignore`. */
  columns: z.record(field.name, field.freeText).default({}),
  /** By field that has no column: its cell in every row. */
  constants: z.record(field.name, field.freeText).default({}),
  /** By the file's name for a venue: the name of the saved one that it means. */
  venues: z.record(field.name, field.name).default({}),
  /** Cells to read in place of the file's. Columns count from 0. */
  corrections: z
    .array(
      z.object({
        line: z.int(),
        column: z.int().min(0).max(LIMITS.importColumns),
        text: field.freeText,
      }),
    )
    .max(LIMITS.bulkItems)
    .default([]),
  skipLines: z.array(z.int()).max(LIMITS.bulkItems).default([]),
  /** A dry run's `digest`. Nothing is stored if the file would now do anything else. */
  seen: field.name.optional(),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

/** A cell of a CSV file may hold several lines, so a spreadsheet can show a lower number. */
const place = { line: z.int(), row: z.int() };

const importColumnSchema = z.object({
  letter: stored.text,
  heading: stored.text,
  samples: z.array(stored.text),
  /** Null if it is ignored. */
  field: stored.text.nullable(),
  /** The qualification whose expiry it seems to hold. */
  qualification: stored.text.nullable(),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

const importFaultSchema = z.object({
  code: stored.text,
  message: stored.text,
  line: place.line.nullable(),
  row: place.row.nullable(),
  /** Its index in `columns`. */
  column: z.int().nullable(),
  field: stored.text.nullable(),
  cell: stored.text,
});
export type ImportFault = z.infer<typeof importFaultSchema>;

const importEntrySchema = z.object({
  ...place,
  /** `differs` would be `updated` with `update`. */
  outcome: z.enum(['added', 'updated', 'differs', 'unchanged']),
  /** The person or shift as the file has it. */
  values: z.record(z.string(), stored.text),
  /** What is stored, for each value that differs. */
  before: z.record(z.string(), stored.text),
});
export type ImportEntry = z.infer<typeof importEntrySchema>;

/** Only a server with no mail set up hands codes to the agency. */
const invitationCodeSchema = z.object({
  firstName: stored.text,
  lastName: stored.text,
  email: stored.text,
  phone: stored.text,
  inviteCode: stored.text,
});
export type InvitationCode = z.infer<typeof invitationCodeSchema>;

export const sentInvitationsSchema = z.object({
  invited: z.int(),
  invitations: z.array(invitationCodeSchema),
});

export const importReportSchema = sentInvitationsSchema.extend({
  /** False after a dry run, any fault, or a stale `seen`. The counts then say what it would have done. */
  imported: z.boolean(),
  digest: stored.text,

  sheet: stored.text.nullable(),
  sheets: z.array(stored.text),
  columns: z.array(importColumnSchema),
  rows: z.int(),

  faultCount: z.int(),
  faults: z.array(importFaultSchema),
  faultyRows: z.array(z.object({ ...place, cells: z.array(stored.text) })),
  /** What an ambiguous date could mean, the way of the agency's country first. */
  dateChoices: z.array(
    z.object({ order: z.enum(DATE_ORDERS), day: stored.day }),
  ),
  unplacedVenues: z.array(
    z.object({ name: stored.text, address: stored.text, rows: z.int() }),
  ),
  warnings: z.array(
    z.object({
      code: stored.text,
      message: stored.text,
      count: z.int(),
      /** The first few rows that it is about. */
      rows: z.array(z.int()),
    }),
  ),

  added: z.int(),
  updated: z.int(),
  differs: z.int(),
  unchanged: z.int(),
  /** Rows that are neither a person nor a shift to import. `warnings` says why. */
  leftOut: z.int(),
  entries: z.array(importEntrySchema),
  booked: z.int(),
  /** People who are told of a booking or a change. */
  told: z.int(),
  newEvents: z.array(stored.text),
  newVenues: z.array(stored.text),
  newQualifications: z.array(stored.text),
});
export type ImportReport = z.infer<typeof importReportSchema>;

/** To a caller who accepts this, an import answers with a line of progress now and then, and the report last. */
export const PROGRESS_TYPE = 'application/x-ndjson';

export interface ImportProgress {
  stage: 'reading' | 'checking' | 'saving';
  done: number;
  total: number;
}
