import { type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

/** One person on one shift. */
export interface Placement {
  talentId: string;
  shiftId: string;
}

export function keyOf({ talentId, shiftId }: Placement): string {
  return `${talentId} ${shiftId}`;
}

/** A query with a row of `talent_id` and `shift_id` for each. */
export function placementRows(placements: readonly Placement[]): SQL {
  const ids = (name: keyof Placement): SQL =>
    sql`${sql.param(placements.map(each => each[name]))}::uuid[]`;
  return sql`select * from unnest(${ids('talentId')}, ${ids('shiftId')}) given (talent_id, shift_id)`;
}

export function isAnyPlacement(
  table: Record<keyof Placement, AnyPgColumn>,
  placements: readonly Placement[],
): SQL {
  return sql`(${table.talentId}, ${table.shiftId}) in (${placementRows(placements)})`;
}
