import {
  DECIDERS,
  HOLD_REASONS,
  TIMESHEET_STATUSES,
  type TimesheetLine,
} from '@callmark/contract';
import {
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
import { shiftReference } from '../shifts/tables';
import { ownedColumns, ownedConstraints } from '../talent/ownership';

export const timesheets = pgTable(
  'timesheets',
  {
    ...ownedColumns,
    shiftId: uuid().notNull(),
    workDate: date().notNull(),
    status: text({ enum: TIMESHEET_STATUSES }).notNull(),
    holdReason: text({ enum: HOLD_REASONS }),
    startAt: instant(),
    endAt: instant(),
    breakMin: integer().notNull().default(0),
    hours: decimal(),
    decidedBy: text({ enum: DECIDERS }),
    note: text(),
    lines: jsonb().$type<TimesheetLine[]>().notNull().default([]),
    total: decimal().notNull().default('0'),
    owed: decimal().notNull().default('0'),
  },
  table => [
    ...ownedConstraints('timesheets', table),
    shiftReference('timesheets', table),
    unique('timesheets_once').on(table.shiftId, table.talentId),
    index('timesheets_by_day').on(table.agencyId, table.workDate),
    index('timesheets_by_talent_day').on(table.talentId, table.workDate),
    check('timesheets_status', isOneOf(table.status, TIMESHEET_STATUSES)),
  ],
);
