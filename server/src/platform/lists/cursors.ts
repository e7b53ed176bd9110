import { toIso } from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { opaqueParam } from '../db/opaque-param';
import { Refusal } from '../refusal';
import type { ListSpec } from './spec';

// A cursor is the last row's place in the order: its instant and its id.

const CURSOR = /^(-?\d{1,13})\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

export function cursorOf(instant: AnyPgColumn, id: AnyPgColumn): SQL {
  return sql`(extract(epoch from ${instant}) * 1000)::bigint || '.' || ${id}`;
}

export function afterCursor({ table, ascendingBy }: ListSpec<unknown>): SQL {
  const instant = opaqueParam('afterInstant', 'timestamptz');
  const id = sql.placeholder('afterId');
  // Spelt out where a filter may bound the same column: an index scan starts
  // from the tighter of two plain bounds, but cannot weigh one against a row.
  return ascendingBy
    ? sql`${ascendingBy} >= ${instant} and (${ascendingBy} > ${instant} or ${table.id} > ${id})`
    : sql`(${table.createdAt}, ${table.id}) < (${instant}, ${id})`;
}

export function readCursor(text: string): {
  afterInstant: string;
  afterId: string;
} {
  const [, ms, afterId] = CURSOR.exec(text) ?? [];
  if (!afterId) {
    throw new Refusal('bad_cursor');
  }
  return { afterInstant: toIso(Number(ms)), afterId };
}
