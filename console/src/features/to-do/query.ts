import type * as z from 'zod';
import { api } from '../../api';
import type { ListQuery } from '../../lib/list';
import { TO_DO_SOURCES } from './count';
import type { toDoFilters } from './filters';

export function toDoQuery(
  query: z.output<typeof toDoFilters>,
): ListQuery<typeof api.getToDo> {
  return [api.getToDo, { query }, TO_DO_SOURCES];
}
