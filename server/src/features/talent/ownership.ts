import {
  type ExtraConfigColumn,
  foreignKey,
  index,
  type PgTableExtraConfigValue,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, recordColumns } from '../../platform/db/columns';
import { agencyListIndexes } from '../../platform/lists/indexes';
import { talent } from './tables';

/** What every table of one person's records has. */
export const ownedColumns = {
  ...recordColumns,
  agencyId: uuid().notNull(),
  talentId: uuid().notNull(),
};

export const reviewedColumns = {
  ...ownedColumns,
  reviewerNote: text(),
  reviewedAt: instant(),
};

type OwnedColumns = Record<keyof typeof ownedColumns, ExtraConfigColumn>;

/** The owner must be of the row's agency. Their index holds `xid`, so a sync reads no unchanged row, and any `filters` likewise. */
export function personalConstraints(
  name: string,
  table: OwnedColumns,
  ...filters: ExtraConfigColumn[]
): PgTableExtraConfigValue[] {
  return [
    foreignKey({
      name: `${name}_owner`,
      columns: [table.talentId, table.agencyId],
      foreignColumns: [talent.id, talent.agencyId],
    }),
    index(`${name}_by_talent`).on(
      table.talentId,
      table.createdAt,
      table.id,
      table.xid,
      ...filters,
    ),
  ];
}

/** For one person's records that their agency lists too. */
export function ownedConstraints(
  name: string,
  table: OwnedColumns,
): PgTableExtraConfigValue[] {
  return [
    ...personalConstraints(name, table),
    ...agencyListIndexes(name, table),
  ];
}
