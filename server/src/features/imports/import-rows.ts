import { isDeepStrictEqual } from 'node:util';
import type { Agency } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { batchesOf } from '../../platform/db/batches';
import type { Database } from '../../platform/db/database';
import type { DateOrder } from './days';
import { readRows, type RowFormat } from './rows';

export interface ImportJob {
  agency: Agency;
  bytes: Uint8Array;
  dateOrder?: DateOrder;
  dryRun?: boolean;
  onProgress?: (
    stage: 'Checked' | 'Wrote',
    done: number,
    total: number,
  ) => void;
}

export interface ImportReport {
  dryRun: boolean;
  rows: number;
  added: number;
  alreadyThere: number;
  /** Rows that are there already, with other values in these fields. */
  notUpdated: { line: number; fields: string[] }[];
  ignoredColumns: string[];
}

interface Destination<Item> {
  /** For each item, the record that is the same as it, if there is one. */
  findStored: (items: Item[]) => Promise<(object | undefined)[]>;
  add: (batch: Item[]) => Promise<unknown[]>;
}

function differingFields(item: object, stored: object): string[] {
  return Object.entries(item)
    .filter(
      ([field, value]) => !isDeepStrictEqual(value, Reflect.get(stored, field)),
    )
    .map(([field]) => field);
}

/** Adds the rows that are new, and changes no record. Call it in a transaction. */
export async function importRows<Item extends object>(
  tx: Database,
  { agency, bytes, dateOrder, dryRun = false, onProgress }: ImportJob,
  format: RowFormat<Item>,
  { findStored, add }: Destination<Item>,
): Promise<ImportReport> {
  const { rows, ignoredColumns } = readRows(bytes, format, {
    timezone: agency.timezone,
    currency: agency.currency,
    dateOrder,
    onProgress: (done, total) => onProgress?.('Checked', done, total),
  });

  // An agency's imports take turns, so that the later sees what the earlier added.
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtext('callmark.import'), hashtext(${agency.id}))`,
  );
  const stored = await findStored(rows.map(({ item }) => item));
  const fresh = rows.filter((_, index) => !stored[index]);
  const notUpdated = rows.flatMap(({ line, item }, index) => {
    const fields = differingFields(item, stored[index] ?? item);
    return fields.length > 0 ? [{ line, fields }] : [];
  });

  let written = 0;
  for (const batch of batchesOf(dryRun ? [] : fresh)) {
    written += (await add(batch.map(({ item }) => item))).length;
    onProgress?.('Wrote', written, fresh.length);
  }
  const added = dryRun ? fresh.length : written;
  return {
    dryRun,
    rows: rows.length,
    added,
    alreadyThere: rows.length - added,
    notUpdated,
    ignoredColumns,
  };
}
