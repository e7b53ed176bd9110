import * as z from 'zod';
import { LIMITS } from '../limits';
import { refusalSchema } from '../refusals';
import * as field from './fields';
import * as stored from './stored';

export interface Page<Item> {
  items: Item[];
  /** Ids that were deleted, or changed and left the list, since `updatedSince`. */
  removed: string[];
  /** The `cursor` for the next page. */
  next: string | null;
  /** On a first page: the `updatedSince` for next time. */
  asOf: string;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({
    items: z.array(item),
    removed: z.array(stored.id),
    next: stored.text.nullable(),
    asOf: stored.text,
  });
}

const mark = z.string().max(200).optional();

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LIMITS.pageSize)
    .default(LIMITS.pageSize),
  cursor: mark,
  updatedSince: mark,
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const idsSchema = z.object({ ids: field.uniqueIds(LIMITS.bulkItems) });

export const skippedSchema = refusalSchema
  .pick({ code: true, cause: true, reason: true })
  .extend({ id: stored.id });
export type Skipped = z.infer<typeof skippedSchema>;

/** The answer of every bulk call: what it did, and each id that it left out with the reason. */
export interface BulkResult<Item> {
  items: Item[];
  skipped: Skipped[];
}

export function bulkOf<Item>(
  item: z.ZodType<Item>,
): z.ZodType<BulkResult<Item>> {
  return z.object({ items: z.array(item), skipped: z.array(skippedSchema) });
}

export const bulkReviewSchema = field.reviewSchema.extend({
  ...idsSchema.shape,
  /** By id, each record's `updatedAt` when it was read. */
  seen: z.record(field.id, field.instant).default({}),
});
