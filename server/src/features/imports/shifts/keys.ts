import type { Shift } from '@callmark/contract';
import { derivedId } from '../../../platform/db/derived-id';
import { folded, line } from '../cells/text';
import { type Draft, likenessOf } from './drafts';

/**
 * An id made from the row, which finds the shift again after it has
 * been moved or renamed. Stored shifts depend on it, so it must never change.
 */
export function importedId(
  agencyId: string,
  draft: Draft,
  address?: string,
): string | undefined {
  const { title, values, venue, span } = draft;
  const parts = [
    title,
    values.role,
    venue?.name,
    address,
    span?.callTime,
    span?.endTime,
  ];
  return parts.every(Boolean)
    ? derivedId(
        agencyId,
        parts.map(part => line(String(part)).toLowerCase()).join('\n'),
      )
    : undefined;
}

/** Thousands of shifts may differ only in their address or reference, so those are in the key. One that is left out matches any. */
export function looksOf(
  likeness: string,
  address?: string,
  reference?: string,
): string {
  return likeness + JSON.stringify([address && folded(address), reference]);
}

export function everyLookOf(shift: Shift): string[] {
  const likeness = likenessOf({ ...shift, venueName: folded(shift.venueName) });
  return [undefined, shift.venueAddress].flatMap(address => [
    looksOf(likeness, address),
    looksOf(likeness, address, shift.reference?.toLowerCase() ?? ''),
  ]);
}
