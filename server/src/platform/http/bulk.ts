import { type BulkResult, type Cause, wordRefusal } from '@callmark/contract';
import type { Request } from 'express';
import { languageOf } from './errors';

/** What a bulk action did, and why it left out each of the rest. */
export interface BulkOutcome<Item> {
  items: Item[];
  skipped: { id: string; cause: Cause }[];
}

/** Words each cause in the caller's language. */
export function bulkResult<Item>(
  request: Request,
  { items, skipped }: BulkOutcome<Item>,
): BulkResult<Item> {
  const language = languageOf(request);
  return {
    items,
    skipped: skipped.map(({ id, cause }) => ({
      id,
      ...wordRefusal(cause, language),
    })),
  };
}
