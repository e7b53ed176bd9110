import { TIME_OFF_STATUSES } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { check, date, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, isOneOf } from '../../platform/db/columns';
import { listIndex } from '../../platform/lists/indexes';
import { ownedConstraints, reviewedColumns } from '../talent/ownership';

export const timeOff = pgTable(
  'time_off',
  {
    ...reviewedColumns,
    startDate: date().notNull(),
    endDate: date().notNull(),
    reason: text().notNull(),
    takeBackRequestedAt: instant(),
    status: text({ enum: TIME_OFF_STATUSES }).notNull().default('requested'),
  },
  table => [
    ...ownedConstraints('time_off', table),
    listIndex('time_off_unanswered', table).where(
      sql`${table.status} = 'requested' or ${table.takeBackRequestedAt} is not null`,
    ),
    check('time_off_span', sql`${table.endDate} >= ${table.startDate}`),
    check('time_off_status', isOneOf(table.status, TIME_OFF_STATUSES)),
  ],
);
