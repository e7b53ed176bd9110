import type {
  Endpoint,
  PersonOutline,
  ShiftOutline,
  ToDo,
  ToDoKind,
} from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { cursorOf, readCursor } from '../../platform/lists/cursors';
import { refuseIf } from '../../platform/refusal';
import { personOutlineJson, shiftOutlineJson } from '../day-roster/outlines';
import { shifts } from '../shifts/tables';
import { talent } from '../talent/tables';

export interface Reader {
  db: Database;
  caller: AgencyCaller;
  failingBookings: () => Promise<string[]>;
}

type Evidence<Kind extends ToDoKind> = Omit<ToDo<Kind>, 'kind'>;

interface QueueSpec<Row, Item> {
  /** Only a caller who may decide these is shown them. */
  decidedBy: Endpoint;
  /** The query from its `from` to the end of its `where`. */
  rows: (reader: Reader) => SQL | Promise<SQL>;
  order: [instant: AnyPgColumn, id: AnyPgColumn][];
  json: (reader: Reader) => SQL<Row>;
  /** Adds what only the contract's rules can say. */
  explain: (rows: Row[], reader: Reader) => Item[] | Promise<Item[]>;
}

/** One kind of thing that waits for the agency. */
export interface Queue<Kind extends ToDoKind> {
  decidedBy: Endpoint;
  countUpTo: (reader: Reader, most: number) => Promise<SQL<number>>;
  /** A place is a list cursor for each pair of the order. `end` is that of a full page's last row. */
  read: (
    reader: Reader,
    limit: number,
    after?: string[],
  ) => Promise<{ items: Evidence<Kind>[]; end?: string[] }>;
}

export function defineQueue<Kind extends ToDoKind, Row>({
  decidedBy,
  rows,
  order,
  json,
  explain,
}: QueueSpec<Row, NoInfer<Evidence<Kind>>>): Queue<Kind> {
  const columns = sql.join(order.flat(), sql`, `);
  const place = sql.join(
    order.map(pair => cursorOf(...pair)),
    sql`, `,
  );

  function isAfter(cursors: string[]): SQL {
    refuseIf(cursors.length === order.length ? null : 'bad_cursor');
    const values = cursors
      .map(readCursor)
      .flatMap(({ afterInstant, afterId }) => [afterInstant, afterId]);
    return sql`(${columns}) > ${values}`;
  }

  return {
    decidedBy,
    countUpTo: async (reader, most) =>
      sql`(select count(*) from (select ${await rows(reader)} order by ${columns} limit ${most}) waiting)`,
    async read(reader, limit, after) {
      const { rows: page } = await reader.db.execute<{
        row: Row;
        place: string[];
      }>(
        sql`select ${json(reader)} as row, array[${place}] as place ${await rows(reader)}
          and ${after ? isAfter(after) : sql`true`} order by ${columns} limit ${limit}`,
      );
      const read = page.map(({ row }) => row);
      return {
        items: read.length > 0 ? await explain(read, reader) : [],
        end: page[limit - 1]?.place,
      };
    },
  };
}

/** For a queue whose rows need nothing more. */
export const asRead = <Row>(rows: Row[]): Row[] => rows;

export function personOf(id: AnyPgColumn): SQL<PersonOutline> {
  return sql`(select ${personOutlineJson} from ${talent} where ${talent.id} = ${id})`;
}

export function shiftOf(id: AnyPgColumn): SQL<ShiftOutline> {
  return sql`(select ${shiftOutlineJson} from ${shifts} where ${shifts.id} = ${id})`;
}

export function countOf(table: PgTable, which: SQL): SQL<number> {
  return sql`(select count(*) from ${table} where ${which})`;
}
