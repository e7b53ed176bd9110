import { type Cause, type Skipped, wordRefusal } from '@callmark/contract';
import type { Request } from 'express';
import { found, refuseIf } from '../refusal';
import { languageOf } from './errors';

/** What a bulk action did, and why it left out each of the rest. */
export interface BulkOutcome<Item, Detail = object> {
  items: Item[];
  skipped: ({ id: string; cause: Cause } & Detail)[];
}

/** Words each cause in the caller's language. */
export function bulkResult<Item, Detail>(
  request: Request,
  { items, skipped }: BulkOutcome<Item, Detail>,
): { items: Item[]; skipped: (Skipped & Detail)[] } {
  const language = languageOf(request);
  return {
    items,
    skipped: skipped.map(each => ({
      ...each,
      ...wordRefusal(each.cause, language),
    })),
  };
}

/** For a bulk action on one id: the record, or the refusal. */
export function onlyItem<Item>({ items, skipped }: BulkOutcome<Item>): Item {
  refuseIf(skipped[0]?.cause ?? null);
  return found(items);
}
