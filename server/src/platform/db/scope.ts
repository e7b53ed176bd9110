import { eq, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { type Caller, rightsOf, type TalentCaller } from '../caller';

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
export function inScope(table: ScopedTable, caller: Caller): SQL {
  const ofAgency = eq(table.agencyId, caller.agency.id);
  const { onlyTalentId } = rightsOf(caller);
  return onlyTalentId !== null && table.talentId
    ? sql`${ofAgency} and ${eq(table.talentId, onlyTalentId)}`
    : ofAgency;
}

/** The row with this id, if it is in the caller's scope. */
export function scopedRow(
  table: ScopedTable & Columns<'id'>,
  caller: Caller,
  id: string,
): SQL {
  return sql`${eq(table.id, id)} and ${inScope(table, caller)}`;
}
