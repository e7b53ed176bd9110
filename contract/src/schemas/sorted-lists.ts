import * as z from 'zod';
import { type Page, pageQuerySchema } from './lists';
import * as stored from './stored';

/** A page of a list that is made for reading, with names and in an order of the reader's, and not for syncing. */
export type SortedPage<Item> = Pick<Page<Item>, 'items' | 'next'>;

export function sortedPageOf<Item>(
  item: z.ZodType<Item>,
): z.ZodType<SortedPage<Item>> {
  return z.object({ items: z.array(item), next: stored.text.nullable() });
}

export const sortedQuerySchema = z.object({
  limit: pageQuerySchema.shape.limit,
  cursor: z.string().max(5000).optional(),
});
export type SortedQuery = z.output<typeof sortedQuerySchema>;

/** Each name, and each after a `-` for descending. */
export function sortBy<const Name extends string>(
  ...names: Name[]
): z.ZodEnum<{ [Sort in Name | `-${Name}`]: Sort }> {
  return z.enum(names.flatMap(name => [name, `-${name}` as const]));
}
