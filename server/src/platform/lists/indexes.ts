import type { SQL } from 'drizzle-orm';
import {
  type ExtraConfigColumn,
  index,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';

type Columns = Record<
  'id' | 'agencyId' | 'createdAt' | 'xid',
  ExtraConfigColumn
> & { status?: ExtraConfigColumn };

/** Holds an agency's rows in its list's order, under each value of the filter. */
export function listIndex(
  name: string,
  table: Columns,
  ...filter: (ExtraConfigColumn | SQL)[]
): IndexBuilder {
  return index(name).on(table.agencyId, ...filter, table.createdAt, table.id);
}

/** So that an agency's list reads only its page: plain, since a mark, or by status. */
export function agencyListIndexes(
  name: string,
  table: Columns,
): IndexBuilder[] {
  return [
    listIndex(`${name}_by_agency`, table),
    index(`${name}_by_change`).on(table.agencyId, table.xid),
    ...(table.status
      ? [listIndex(`${name}_by_status`, table, table.status)]
      : []),
  ];
}
