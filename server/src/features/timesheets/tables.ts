import {
  type Accepted,
  type CancelledBooking,
  DECIDERS,
  HOLD_REASONS,
  type HoursDecision,
  NOTHING_ACCEPTED,
  type Timesheet,
  TIMESHEET_STATUSES,
  type TimesheetLine,
} from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { decimal, instant, isOneOf } from '../../platform/db/columns';
import { agencyListIndexes, listIndex } from '../../platform/lists/indexes';
import { shiftReference } from '../shifts/tables';
import { ownedColumns, personalConstraints } from '../talent/ownership';

export function isUnsettled(table: Record<'status', AnyPgColumn>): SQL {
  return sql`${table.status} <> 'settled'`;
}

/** A settled timesheet may still have hours to correct, as after a change in those of a flat fee. */
export function isOutstanding(
  table: Record<'status' | 'owedLines', AnyPgColumn>,
): SQL {
  return sql`(${isUnsettled(table)} or ${table.owedLines} <> '[]')`;
}

export const timesheets = pgTable(
  'timesheets',
  {
    ...ownedColumns,
    shiftId: uuid().notNull(),
    note: text(),
    decisions: jsonb().$type<HoursDecision[]>().notNull().default([]),
    accepted: jsonb().$type<Accepted>().notNull().default(NOTHING_ACCEPTED),
    cancellation: jsonb().$type<CancelledBooking>(),
    carriedOver: boolean().notNull().default(false),

    // Pricing works out all the rest, from the columns above and from other tables.
    workDate: date().notNull(),
    status: text({ enum: TIMESHEET_STATUSES }).notNull(),
    holdReason: text({ enum: HOLD_REASONS }),
    checkInAt: instant(),
    checkOutAt: instant(),
    attempts: jsonb().$type<Timesheet['attempts']>().notNull().default([]),
    startAt: instant(),
    endAt: instant(),
    breakMin: integer().notNull().default(0),
    hours: decimal(),
    decidedBy: text({ enum: DECIDERS }),
    lines: jsonb().$type<TimesheetLine[]>().notNull().default([]),
    total: decimal().notNull().default('0'),
    owed: decimal().notNull().default('0'),
    owedLines: jsonb().$type<TimesheetLine[]>().notNull().default([]),
    /** Some payment has a line for it, so whatever is owed is a correction. */
    onPayment: boolean().notNull().default(false),
    /** The contract's `reachOf`, by which a person's neighbouring work is found. */
    reachFrom: instant().notNull(),
    reachTo: instant().notNull(),
  },
  // A pay run writes each timesheet into each of these indexes, which is most of its time.
  table => [
    ...personalConstraints('timesheets', table, table.reachTo),
    ...agencyListIndexes('timesheets', { ...table, status: undefined }),
    listIndex('timesheets_unsettled', table, table.status).where(
      isUnsettled(table),
    ),
    shiftReference('timesheets', table),
    unique('timesheets_once').on(table.shiftId, table.talentId),
    index('timesheets_by_day').on(table.agencyId, table.workDate),
    index('timesheets_decided')
      .on(table.talentId, table.shiftId)
      .where(sql`${table.decidedBy} is not null`),
    index('timesheets_outstanding')
      .on(table.agencyId, table.workDate)
      .where(isOutstanding(table)),
    check('timesheets_status', isOneOf(table.status, TIMESHEET_STATUSES)),
  ],
);

/** Work that must be priced again: at once after a clocking or new rules, or when its shift ends. Rows may repeat, so adding one never waits. */
export const timesheetQueue = pgTable(
  'timesheet_queue',
  {
    agencyId: uuid().notNull(),
    talentId: uuid().notNull(),
    shiftId: uuid().notNull(),
    dueAt: instant()
      .notNull()
      .default(sql`'epoch'`),
  },
  table => [
    index('timesheet_queue_by_time').on(table.dueAt, table.talentId),
    index('timesheet_queue_by_talent').on(table.talentId, table.shiftId),
  ],
);
