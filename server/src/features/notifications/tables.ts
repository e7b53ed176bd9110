import type { NotificationDetails, NotificationKind } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, isOneOf, NOW } from '../../platform/db/columns';
import { sessions } from '../accounts/tables';
import { ownedColumns, personalConstraints } from '../talent/ownership';

export const notifications = pgTable(
  'notifications',
  {
    ...ownedColumns,
    kind: text().$type<NotificationKind>().notNull(),
    shiftId: uuid(),
    recordId: uuid(),
    title: text().notNull(),
    body: text().notNull(),
    details: jsonb().$type<NotificationDetails>().notNull(),
    read: boolean().notNull().default(false),
  },
  table => [
    ...personalConstraints('notifications', table),
    index('notifications_by_age').on(table.createdAt),
    index('notifications_by_reading')
      .on(table.agencyId, table.xid)
      .where(sql`${table.read}`),
    index('notifications_by_message')
      .on(table.recordId)
      .where(isOneOf(table.kind, ['message'])),
  ],
);

export const IS_MESSAGE = isOneOf(notifications.kind, ['message']);

/** Which job's mail carries each notification, so that no other job mails it again. */
export const mailedNotifications = pgTable('mailed_notifications', {
  notificationId: uuid()
    .primaryKey()
    .references(() => notifications.id, { onDelete: 'cascade' }),
  /** The notification for which that job was queued. */
  mailedWith: uuid().notNull(),
});

export const deviceTokens = pgTable(
  'device_tokens',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    token: text().notNull(),
    platform: text().notNull(),
    updatedAt: instant().notNull().default(NOW),
  },
  table => [index('device_tokens_by_token').using('hash', table.token)],
);
