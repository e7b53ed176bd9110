import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { talent } from '../talent/tables';

export const calendarFeeds = pgTable('calendar_feeds', {
  talentId: uuid()
    .primaryKey()
    .references(() => talent.id),
  secretHash: text().notNull().unique('calendar_feeds_secret'),
});
