import * as z from 'zod';
import { LIMITS } from '../limits';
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
