import type { NotificationDetails, NotificationKind } from '@callmark/contract';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, NOW } from '../../platform/db/columns';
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
  table => personalConstraints('notifications', table),
);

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
