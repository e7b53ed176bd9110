import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { restores } from '../../platform/history/tables';
import { agencyRecordColumns } from '../agencies/tables';

export const restoreConfirmations = pgTable(
  'restore_confirmations',
  {
    agencyId: agencyRecordColumns.agencyId,
    restoreId: uuid()
      .notNull()
      .references(() => restores.id),
  },
  table => [primaryKey({ columns: [table.agencyId, table.restoreId] })],
);
