import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { type Caller, rightsOf, type TalentCaller } from '../caller';
import { type EventScopedTable, onRosterOf } from './event-scope';

/** The columns that make a new row the caller's. */
export function ownerOf(caller: TalentCaller): {
  agencyId: string;
  talentId: string;
} {
  return { agencyId: caller.agency.id, talentId: caller.talentId };
}

type Columns<Name extends string> = Record<Name, AnyPgColumn>;

type ScopedTable = EventScopedTable & Partial<Columns<'talentId'>>;

/**
 * The rows that the caller may reach: their agency's; for talent, only their own, if the table has
 * an owner; for a supervisor, only their events' rosters. What a rule must know whoever asks, such
 * as pay rules or a person's other shifts, is read by the agency's id instead.
 */
export function inScope(table: ScopedTable, caller: Caller): SQL {
  const { onlyTalentId, onlyEventIds } = rightsOf(caller);
  return sql`${and(
    eq(table.agencyId, caller.agency.id),
    onlyTalentId !== null && table.talentId
      ? eq(table.talentId, onlyTalentId)
      : undefined,
    onlyEventIds ? onRosterOf(table, onlyEventIds) : undefined,
  )}`;
}

/** The row with this id, if it is in the caller's scope. */
export function scopedRow(
  table: ScopedTable & Columns<'id'>,
  caller: Caller,
  id: string,
): SQL {
  return sql`${eq(table.id, id)} and ${inScope(table, caller)}`;
}
