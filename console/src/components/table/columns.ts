import type { ReactNode } from 'react';
import type { AgencyFormat } from '../../lib/format';

export type PlainValue = string | number | null | undefined;

export interface Column<Row> {
  id: string;
  header: string;
  /** The plain value, which is shown, sorted and exported. A column of buttons has none, and its header is hidden. */
  value?: (row: Row) => PlainValue;
  /** How to read that value: `money` and `hours` are decimal strings, and `day` and `instant` ISO 8601. Text by default. */
  kind?: 'number' | 'money' | 'hours' | 'day' | 'instant';
  /** What to show in place of the formatted value. */
  cell?: (row: Row) => ReactNode;
  /** In pixels. Columns without one share what is left. */
  width?: number;
  sortable?: boolean;
  /** Leaves it out, except from the export, while the table is narrower than this many pixels. `Infinity` always does. */
  hideBelow?: number;
}

export function isNumeric({ kind }: Pick<Column<never>, 'kind'>): boolean {
  return kind === 'number' || kind === 'money' || kind === 'hours';
}

export function formatValue(
  value: PlainValue,
  kind: Column<never>['kind'],
  format: AgencyFormat,
): string {
  const text = String(value ?? '');
  switch (text && kind) {
    case 'number':
      return format.number(text);
    case 'money':
      return format.money(text);
    case 'hours':
      return format.hours(text);
    case 'day':
      return format.day(text, 'dated');
    case 'instant':
      return format.dateTime(text, 'dated');
    default:
      return text;
  }
}

/** `sort` is a column's id, after a `-` for descending. Rows with no value come last either way. */
export function sortRows<Row>(
  rows: Row[],
  columns: Column<Row>[],
  sort: string | undefined,
  language: string,
): Row[] {
  const column = columns.find(({ id }) => id === sort?.replace(/^-/, ''));
  if (!column?.value) {
    return rows;
  }
  const { value } = column;
  const direction = sort?.startsWith('-') ? -1 : 1;
  const collator = new Intl.Collator(language, { numeric: true });
  return rows
    .map(row => ({ row, key: String(value(row) ?? '') }))
    .sort(({ key: a }, { key: b }) => {
      if (!a || !b) {
        return Number(!a) - Number(!b);
      }
      return (
        direction *
        (isNumeric(column) ? Number(a) - Number(b) : collator.compare(a, b))
      );
    })
    .map(({ row }) => row);
}
