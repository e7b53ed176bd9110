import type { ById } from './cache';

// Walking an object with thousands of keys is several times slower than walking an array.
const known = new WeakMap<ById<unknown>, readonly unknown[]>();

export function recordsOf<Item>(list: ById<Item>): readonly Item[] {
  const records = known.get(list) ?? Object.values(list);
  known.set(list, records);
  return records as readonly Item[];
}

/** Frozen, so that Immer does not visit each record. No two may share an id. */
export function listOf<Item extends { id: string }>(
  records: readonly Item[],
): ById<Item> {
  const list: Record<string, Item> = {};
  for (const record of records) {
    list[record.id] = record;
  }
  known.set(list, records);
  return Object.freeze(list);
}
