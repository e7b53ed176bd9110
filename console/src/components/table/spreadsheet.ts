import { clockOf, dayOf, HOUR_MS, toMs } from '@callmark/contract';
import writeExcelFile, {
  type Cell,
} from 'write-excel-file/universal-single-thread';
import type { Column, PlainValue } from './columns';

const WIDTH = { min: 10, max: 60, day: 12, instant: 17 };

/** A spreadsheet has no zones, so a time is written as the agency's clocks show it, unless they show it twice. */
function instantCell(instant: string, zone: string): Cell {
  const clock = clockOf(instant, zone);
  const isRepeated = [-HOUR_MS, HOUR_MS].some(
    away => clockOf(toMs(instant) + away, zone) === clock,
  );
  return isRepeated
    ? { type: String, value: instant, format: '@' }
    : {
        type: Date,
        value: new Date(`${dayOf(instant, zone)}T${clock}Z`),
        format: 'yyyy-mm-dd hh:mm',
      };
}

/** Text is never a formula. */
function cellOf(
  value: PlainValue,
  kind: Column<never>['kind'],
  zone: string,
): Cell {
  const text = String(value ?? '');
  switch (text && kind) {
    case '':
      return null;
    case 'number':
      return { type: Number, value: Number(text) };
    case 'money':
    case 'hours':
      return { type: Number, value: Number(text), format: '#,##0.00' };
    case 'day':
      return { type: Date, value: new Date(text), format: 'yyyy-mm-dd' };
    case 'instant':
      return instantCell(text, zone);
    default:
      return { type: String, value: text, format: '@' };
  }
}

function widthOf<Row>(
  { header, kind, value }: Column<Row>,
  rows: Row[],
): number {
  const longest =
    kind === 'day' || kind === 'instant'
      ? WIDTH[kind]
      : rows.reduce(
          (most, row) => Math.max(most, String(value?.(row) ?? '').length),
          WIDTH.min,
        );
  return Math.min(Math.max(longest, header.length) + 2, WIDTH.max);
}

/** An .xlsx file of every column that has a plain value. */
export function toSpreadsheet<Row>(
  allColumns: Column<Row>[],
  rows: Row[],
  zone: string,
): Promise<Blob> {
  const columns = allColumns.filter(column => column.value);
  return writeExcelFile(
    [
      columns.map(({ header }): Cell => ({
        value: header,
        fontWeight: 'bold',
      })),
      ...rows.map(row =>
        columns.map(({ value, kind }) => cellOf(value?.(row), kind, zone)),
      ),
    ],
    {
      stickyRowsCount: 1,
      columns: columns.map(column => ({ width: widthOf(column, rows) })),
    },
  ).toBlob();
}
