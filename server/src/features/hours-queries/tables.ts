import { HOURS_QUERY_STATUSES } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { decimal, instant, isOneOf } from '../../platform/db/columns';
import { shiftReference } from '../shifts/tables';
import { ownedConstraints, reviewedColumns } from '../talent/ownership';

export const hoursQueries = pgTable(
  'hours_queries',
  {
    ...reviewedColumns,
    shiftId: uuid().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    breakMin: integer().notNull(),
    hours: decimal().notNull(),
    note: text().notNull(),
    status: text({ enum: HOURS_QUERY_STATUSES }).notNull().default('open'),
  },
  table => [
    ...ownedConstraints('hours_queries', table),
    shiftReference('hours_queries', table),
    index('hours_queries_by_shift').on(table.shiftId, table.talentId),
    uniqueIndex('hours_queries_one_open')
      .on(table.talentId, table.shiftId)
      .where(isOneOf(table.status, ['open'])),
    check('hours_queries_span', sql`${table.endAt} > ${table.startAt}`),
    check('hours_queries_status', isOneOf(table.status, HOURS_QUERY_STATUSES)),
  ],
);
