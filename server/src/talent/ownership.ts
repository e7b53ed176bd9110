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

/** The owner must be of the row's agency; and an index for each side's list. */
export function ownedConstraints(
  name: string,
  table: Record<keyof typeof ownedColumns, ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    foreignKey({
      name: `${name}_owner`,
      columns: [table.talentId, table.agencyId],
      foreignColumns: [talent.id, talent.agencyId],
    }),
    index(`${name}_by_talent`).on(table.talentId, table.createdAt, table.id),
    index(`${name}_by_agency`).on(table.agencyId, table.createdAt, table.id),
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

/** The row with this id, if it is of the caller's agency. */
export function agencyRow(
  table: Columns<'id' | 'agencyId'>,
  caller: AgencyCaller,
  id: string,
): SQL {
  return sql`${eq(table.id, id)} and ${eq(table.agencyId, caller.agency.id)}`;
}

/** The row with this id, if it is the caller's own. */
export function ownRow(
  table: Columns<'id' | 'agencyId' | 'talentId'>,
  caller: TalentCaller,
  id: string,
): SQL {
  return sql`${agencyRow(table, caller, id)} and ${eq(table.talentId, caller.talentId)}`;
}
