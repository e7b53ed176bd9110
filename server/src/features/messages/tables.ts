import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { agencyListIndexes } from '../../platform/lists/indexes';
import { agencyRecordColumns } from '../agencies/tables';
import { events } from '../events/tables';
import { shiftReference } from '../shifts/tables';

/** Each recipient has a notification whose `recordId` is the message's id. */
export const messages = pgTable(
  'messages',
  {
    ...agencyRecordColumns,
    shiftId: uuid(),
    eventId: uuid().references(() => events.id),
    body: text().notNull(),
  },
  table => [
    ...agencyListIndexes('messages', table),
    shiftReference('messages', table),
    index('messages_by_shift').on(table.shiftId),
    index('messages_by_event').on(table.eventId),
    check(
      'messages_shift_or_event',
      sql`num_nonnulls(${table.shiftId}, ${table.eventId}) = 1`,
    ),
  ],
);
