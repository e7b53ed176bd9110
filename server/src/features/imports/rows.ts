import { faultSentence, type FieldFaults } from '@callmark/contract';
import type * as z from 'zod';
import type { Locale, Reader } from './cells';
import type { CsvRecord } from './csv';
import { CellFault, type Column, FileFaults, placed } from './faults';
import { readSheet } from './sheet';

/** An `id` column is left alone: in a sheet it is usually the agency's own numbering. */
type FieldOf<Item> = Exclude<keyof Item & string, 'id'>;

export interface RowFormat<Item> {
  schema: z.ZodType<Item> & { shape: Record<FieldOf<Item>, z.ZodType> };
  readers: Partial<Record<FieldOf<Item>, Reader>>;
  /** Faults across fields, which the schema holds back until the rest of the row is right. */
  check?: (values: Partial<Item>) => FieldFaults;
  /** Two rows that agree in these, whatever their case, are the same. */
  identity: readonly FieldOf<Item>[];
}

interface Row<Item> {
  line: number;
  item: Item;
}

interface Reading extends Locale {
  onProgress?: (done: number, total: number) => void;
}

const INVISIBLE = /[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const NO_VALUE = /^(n\/a|null|[-–—])$/i;
const FORMULA_ERROR = /^#(#{2,}|N\/[AD]|[¡¿]?[\p{Lu}/0]+[!?])$/u;
const QUOTED_LENGTH = 40;

export function identityOf<Item>(
  { identity }: RowFormat<Item>,
  item: Pick<Item, FieldOf<Item>>,
): string {
  return identity
    .map(field => String(item[field]).replace(/\s+/g, ' ').toLowerCase())
    .join('\n');
}

function wordRange(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code === 'too_big') {
    return `The most is ${issue.maximum}.`;
  }
  return issue.code === 'too_small'
    ? `The least is ${issue.minimum}.`
    : undefined;
}

/** A fault in a list's item counts as the list's, since both are one cell. */
function firstByField({ issues }: z.ZodError): FieldFaults {
  return Object.fromEntries(
    issues.map(({ path, message }) => [path[0], message]).reverse(),
  );
}

function readRow<Item>(
  { schema, readers, check }: RowFormat<Item>,
  columns: Map<FieldOf<Item>, Column>,
  { cells }: CsvRecord,
  reading: Reading,
): { item?: Item; faults: FieldFaults } {
  const values: Record<string, unknown> = {};
  const unread: FieldFaults = {};
  for (const [field, { index, required }] of columns) {
    const cell = (cells[index] ?? '').replace(INVISIBLE, '').normalize().trim();
    try {
      if (FORMULA_ERROR.test(cell)) {
        unread[field] = "This is a spreadsheet's error, not a value.";
      } else if (cell && (required || !NO_VALUE.test(cell))) {
        values[field] = readers[field]?.(cell, reading);
      } else if (required) {
        unread[field] = 'required';
      }
    } catch (error) {
      if (!(error instanceof CellFault)) {
        throw error;
      }
      unread[field] = error.message;
    }
  }
  const result = schema.safeParse(values, { error: wordRange });
  const faults = {
    ...(result.error && firstByField(result.error)),
    ...check?.(values as Partial<Item>),
    ...unread,
  };
  return { item: result.data, faults };
}

/** As JSON, so that control characters in a cell are printed as text. */
function quoting(cell: string, fault: string): string {
  const shown =
    cell.length > QUOTED_LENGTH ? `${cell.slice(0, QUOTED_LENGTH)}…` : cell;
  const sentence = faultSentence(fault, 'en');
  return shown ? `${JSON.stringify(shown)}. ${sentence}` : sentence;
}

/** Every row as the API would take it, or `FileFaults` with every fault. */
export function readRows<Item>(
  bytes: Uint8Array,
  format: RowFormat<Item>,
  reading: Reading,
): { rows: Row<Item>[]; ignoredColumns: string[] } {
  const fields = Object.keys(format.readers) as FieldOf<Item>[];
  const sheet = readSheet(
    bytes,
    fields,
    fields.filter(
      field => format.schema.shape[field].safeParse(undefined).error,
    ),
  );
  const rows = new Map<string, Row<Item>>();

  function take(record: CsvRecord): string[] {
    if (record.cells.slice(sheet.width).some(Boolean)) {
      return [
        placed(
          'This row has more cells than the header. Put a cell that holds the separator in quotation marks.',
          record,
        ),
      ];
    }
    const { item, faults } = readRow(format, sheet.columns, record, reading);
    const found = [...sheet.columns].flatMap(([field, column]) => {
      const fault = faults[field];
      const cell = record.cells[column.index] ?? '';
      return fault ? [placed(quoting(cell, fault), record, column)] : [];
    });
    if (!item || found.length > 0) {
      return found;
    }
    const identity = identityOf(format, item);
    const twin = rows.get(identity);
    if (twin) {
      const shared = format.identity.join(', ');
      return [
        placed(`Line ${twin.line} has the same ${shared}. Keep one.`, record),
      ];
    }
    rows.set(identity, { line: record.line, item });
    return [];
  }

  const faults = sheet.records
    .flatMap((record, index) => {
      reading.onProgress?.(index + 1, sheet.records.length);
      return take(record);
    })
    .concat(sheet.faults);
  if (faults.length > 0) {
    throw new FileFaults(faults);
  }
  return { rows: [...rows.values()], ignoredColumns: sheet.ignoredColumns };
}
