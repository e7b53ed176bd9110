import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  CURRENT_TRANSACTION,
  instant,
  NOW,
  transactionId,
} from '../db/columns';

/** Written by the `record_deletion` trigger, so that deletions sync. */
export const tombstones = pgTable(
  'tombstones',
  {
    tableName: text().notNull(),
    recordId: uuid().notNull(),
    agencyId: uuid().notNull(),
    talentId: uuid().notNull(),
    xid: transactionId().notNull().default(CURRENT_TRANSACTION),
    deletedAt: instant().notNull().default(NOW),
  },
  table => [
    index('tombstones_by_record').on(table.recordId),
    index('tombstones_by_age').on(table.deletedAt),
    index('tombstones_by_talent').on(table.talentId, table.xid),
    index('tombstones_by_change').on(
      table.agencyId,
      table.tableName,
      table.xid,
    ),
  ],
);
