import { eq, type SQL, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  type ExtraConfigColumn,
  foreignKey,
  index,
  type PgTableExtraConfigValue,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, recordColumns } from '../db/columns';
import type { AgencyCaller, TalentCaller } from '../http/caller';
import { agencyListIndexes } from '../lists/indexes';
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

/** The owner must be of the row's agency. Their index holds `xid`, so a sync reads no unchanged row. */
export function personalConstraints(
  name: string,
  table: OwnedColumns,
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

/** The columns that make a new row the caller's. */
export function ownerOf(caller: TalentCaller): {
  agencyId: string;
  talentId: string;
} {
  return { agencyId: caller.agency.id, talentId: caller.talentId };
}

type Columns<Name extends string> = Record<Name, AnyPgColumn>;

type ScopedTable = Columns<'agencyId'> & Partial<Columns<'talentId'>>;

/** The rows of the caller's agency. For talent, only their own, if the table has an owner. */
export function inScope(
  table: ScopedTable,
  caller: AgencyCaller | TalentCaller,
): SQL {
  const ofAgency = eq(table.agencyId, caller.agency.id);
  return 'talentId' in caller && table.talentId
    ? sql`${ofAgency} and ${eq(table.talentId, caller.talentId)}`
    : ofAgency;
}

/** The row with this id, if it is in the caller's scope. */
export function scopedRow(
  table: ScopedTable & Columns<'id'>,
  caller: AgencyCaller | TalentCaller,
  id: string,
): SQL {
  return sql`${eq(table.id, id)} and ${inScope(table, caller)}`;
}
