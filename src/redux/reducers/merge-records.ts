import { hasEnded, toMs } from '@callmark/contract';
import type { AnyRecord, ById, ListChanges, Lists } from '../types/cache';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isSameJson(a: unknown, b: unknown): boolean {
  if (a === b || !isObject(a) || !isObject(b)) {
    return a === b;
  }
  const keys = Object.keys(a);
  return (
    keys.length === Object.keys(b).length &&
    keys.every(key => isSameJson(a[key], b[key]))
  );
}

/** An unchanged record keeps its identity, so that its row is not drawn again. */
export function replace<Item>(held: Item | null | undefined, next: Item): Item {
  return held && isSameJson(held, next) ? held : next;
}

export function newer<Item extends { updatedAt: string }>(
  held: Item | null | undefined,
  next: Item,
): Item {
  return held && held.updatedAt > next.updatedAt ? held : replace(held, next);
}

/** Nothing makes a notification unread, and the server may not have heard yet. */
export function keepRead(
  held: AnyRecord | undefined,
  next: AnyRecord,
): AnyRecord {
  return held && 'read' in held && held.read && 'read' in next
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
 * A sync is the truth about every record but those `answered` while it was on
 * its way, of which it may carry an older copy, or one that is since deleted.
 */
export function mergeList(
  held: ById<AnyRecord>,
  { items, removed }: ListChanges,
  { whole, answered }: { whole: boolean; answered: ById<true> },
): ById<AnyRecord> {
  const changed: Record<string, AnyRecord> = {};
  for (const item of items) {
    const before = held[item.id];
    if (before || !answered[item.id]) {
      const pick = answered[item.id] ? newer : replace;
      const after = pick(before, keepRead(before, item));
      if (after !== before) {
        changed[item.id] = after;
      }
    }
  }

  const sent = new Set(items.map(item => item.id));
  const missing = whole
    ? Object.keys(held).filter(id => !answered[id])
    : removed.filter(id => held[id]);
  const kept = without(
    held,
    missing.filter(id => !sent.has(id)),
  );
  return Object.keys(changed).length > 0 ? { ...kept, ...changed } : kept;
}

/**
 * No sync brings a forgotten shift back, so a phone whose clock is ahead must
 * not decide alone. The server's clock has at least reached its latest stamp.
 */
export function forgetEndedShifts(
  { shifts, applications }: Pick<Lists, 'shifts' | 'applications'>,
  phoneNow: number,
): Lists['shifts'] {
  const all = Object.values(shifts);
  const stamp = all.reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    '',
  );
  const now = Math.min(phoneNow, toMs(stamp));
  const applied = new Set(
    Object.values(applications).map(each => each.shiftId),
  );
  return without(
    shifts,
    all
      .filter(shift => !applied.has(shift.id) && hasEnded(shift, now))
      .map(shift => shift.id),
  );
}
