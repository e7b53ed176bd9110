import { toIso } from '@callmark/contract';
import isEqual from 'fast-deep-equal';
import { listOf, recordsOf } from '../types/by-id';
import type { AnyRecord, ById, ListChanges, Lists } from '../types/cache';

/** An unchanged record keeps its identity, so that its row is not drawn again. */
export function replace<Item>(
  cached: Item | null | undefined,
  next: Item,
): Item {
  return cached && isEqual(cached, next) ? cached : next;
}

export function newer<Item extends { updatedAt: string }>(
  cached: Item | null | undefined,
  next: Item,
): Item {
  return cached && cached.updatedAt > next.updatedAt
    ? cached
    : replace(cached, next);
}

/** A notification that was read on this phone stays read, even if the server does not know yet. */
export function keepRead(
  cached: AnyRecord | undefined,
  next: AnyRecord,
): AnyRecord {
  return cached && 'read' in cached && cached.read && 'read' in next
    ? { ...next, read: true }
    : next;
}

/**
 * A sync's records replace the cached ones, except those in `answered`. A call changed
 * or deleted those while the sync was under way, so the sync's copy may be older.
 */
export function mergeList(
  cached: ById<AnyRecord>,
  { items, removed }: ListChanges,
  answered: ById<true>,
): ById<AnyRecord> {
  const changed = new Map<string, AnyRecord>();
  for (const item of items) {
    const before = cached[item.id];
    if (before || !answered[item.id]) {
      const pick = answered[item.id] ? newer : replace;
      const after = pick(before, keepRead(before, item));
      if (after !== before) {
        changed.set(item.id, after);
      }
    }
  }

  const sent = new Set(items.map(item => item.id));
  const gone = new Set(removed.filter(id => cached[id] && !sent.has(id)));
  if (changed.size + gone.size === 0) {
    return cached;
  }
  const added = [...changed.values()].filter(({ id }) => !cached[id]);
  const onlyAdds = added.length === changed.size + gone.size;
  const kept = onlyAdds
    ? recordsOf(cached)
    : recordsOf(cached)
        .filter(({ id }) => !gone.has(id))
        .map(record => changed.get(record.id) ?? record);
  return listOf(kept.concat(added));
}

/**
 * No sync brings a forgotten shift back, and the phone's clock may be ahead.
 * So a shift must also have ended by the latest `updatedAt` that the server has sent.
 */
export function forgetEndedShifts(
  {
    shifts,
    applications,
    timesheets,
  }: Pick<Lists, 'shifts' | 'applications' | 'timesheets'>,
  phoneNow: number,
): Lists['shifts'] {
  const all = recordsOf(shifts);
  const now = toIso(phoneNow);
  const applied = new Set(
    [...recordsOf(applications), ...recordsOf(timesheets)].map(
      each => each.shiftId,
    ),
  );
  const ended = all.filter(
    ({ id, endTime }) => endTime < now && !applied.has(id),
  );
  if (ended.length === 0) {
    return shifts;
  }
  const stamp = all.reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    '',
  );
  const gone = new Set(ended.filter(({ endTime }) => endTime < stamp));
  return gone.size > 0 ? listOf(all.filter(each => !gone.has(each))) : shifts;
}
