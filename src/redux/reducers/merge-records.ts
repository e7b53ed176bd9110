import { toIso } from '@callmark/contract';
import isEqual from 'fast-deep-equal';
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

function without<Item>(list: ById<Item>, ids: string[]): ById<Item> {
  if (ids.length === 0) {
    return list;
  }
  const rest = { ...list };
  for (const id of ids) {
    delete rest[id];
  }
  return rest;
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
  const changed: Record<string, AnyRecord> = {};
  for (const item of items) {
    const before = cached[item.id];
    if (before || !answered[item.id]) {
      const pick = answered[item.id] ? newer : replace;
      const after = pick(before, keepRead(before, item));
      if (after !== before) {
        changed[item.id] = after;
      }
    }
  }

  const sent = new Set(items.map(item => item.id));
  const kept = without(
    cached,
    removed.filter(id => cached[id] && !sent.has(id)),
  );
  return Object.keys(changed).length > 0 ? { ...kept, ...changed } : kept;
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
  const all = Object.values(shifts);
  const stamp = all.reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    '',
  );
  const now = toIso(phoneNow);
  const applied = new Set(
    [...Object.values(applications), ...Object.values(timesheets)].map(
      each => each.shiftId,
    ),
  );
  return without(
    shifts,
    all
      .filter(
        ({ id, endTime }) =>
          endTime < now && endTime < stamp && !applied.has(id),
      )
      .map(shift => shift.id),
  );
}
