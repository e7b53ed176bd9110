import { groupBy, type ImportOptions } from '@callmark/contract';
import { mapInSlices } from '../../platform/slices';
import { clean } from './cells/text';
import type { Column } from './columns/column';
import type { SheetRow } from './files/table';
import type { Findings } from './findings';

export interface Sheet {
  /** Null for a text file. */
  name: string | null;
  header: SheetRow;
  columns: Column[];
  rows: SheetRow[];
}

const TOTAL = /^(?:grand |sub-?)?total(?:s|es)?\b/i;
const DITTO = /^(?:["“”〃]|''|ditto|(?:same )?as above|[ií]dem)$/i;
const OFTEN_MERGED = /^(event|title|role|date|venueName)$/;
/** A row with any of these is a person or a shift, even for a client called Total. */
const TELLING = /^(email|date|callTime|times)$/;
const DAY_OFF =
  /^(?:(?:day )?off|rest(?: day)?|hol(?:iday)?s?|vacation|pto|a\/?l|(?:annual )?leave|sick|libre|libra|descanso|vacaciones|baja)$/i;

export function mayFillDown(field: string): boolean {
  return OFTEN_MERGED.test(field);
}

function filled({ cells }: SheetRow): string[] {
  return cells.filter(cell => cell.trim());
}

/** Where the notes under a table begin: single cells, after an empty row. */
function firstNoteIn(rows: readonly SheetRow[]): number {
  const lastWide = rows.findLastIndex(row => filled(row).length > 1);
  const note = rows.find(
    ({ row }, index) =>
      index > lastWide && row > (rows[index - 1]?.row ?? row) + 1,
  );
  return note?.row ?? Infinity;
}

function isTotal(row: SheetRow, columns: readonly Column[]): boolean {
  return (
    row.cells.some(cell => TOTAL.test(cell.trim())) &&
    !columns.some(
      ({ field, index }) =>
        TELLING.test(field ?? '') && /[@\d]/.test(row.cells[index] ?? ''),
    )
  );
}

function isDayOff({ cells }: SheetRow, columns: readonly Column[]): boolean {
  return columns.some(
    ({ field, index }) =>
      (field === 'callTime' || field === 'times') &&
      DAY_OFF.test(cells[index] ?? ''),
  );
}

/** The rows that hold a person or a shift, cleaned and with the caller's corrections. */
export function dataRows(
  { name, header, columns, rows }: Sheet,
  options: ImportOptions,
  findings: Findings,
): Promise<SheetRow[]> {
  const used = columns.filter(({ field }) => field);
  const skipped = new Set(options.skipLines);
  const corrections = groupBy(options.corrections, ({ line }) => line);
  const firstNote = firstNoteIn(rows);
  let above: string[] = [];

  function tidy(row: SheetRow): void {
    const fillsDown =
      options.fillDown &&
      used.some(({ index }) => row.cells[index]) &&
      !isTotal(row, used);
    for (const { column, text } of corrections.get(row.line) ?? []) {
      row.cells[column] = text;
      row.struck = row.struck?.filter(each => each !== column);
      delete row.links?.[column];
    }
    for (const { index, field } of used) {
      const cell = clean(row.cells[index]);
      const isRepeat = cell
        ? DITTO.test(cell)
        : fillsDown && mayFillDown(field ?? '');
      row.cells[index] = isRepeat ? (above[index] ?? cell) : cell;
    }
  }

  function isReadable(row: SheetRow): boolean {
    const { cells, struck, hidden } = row;
    const overflows =
      name === null && cells.slice(header.cells.length).some(Boolean);
    const crossed = used.find(
      ({ index }) => struck?.includes(index) && cells[index],
    );
    if (overflows) {
      findings.fault({ code: 'too_many_cells' }, row);
    } else if (crossed) {
      findings.fault({ code: 'crossed_out' }, row, crossed);
    } else if (hidden) {
      findings.warn({ code: 'hidden_rows' }, row);
    }
    return !overflows && !crossed;
  }

  return mapInSlices(rows, row => {
    const { cells } = row;
    // Sheets that were joined end to end repeat their header.
    if (used.every(({ index }) => cells[index] === header.cells[index])) {
      return undefined;
    }
    tidy(row);
    const isEmpty = used.every(({ index }) => !cells[index]);
    if (isEmpty || row.isBanner || row.row >= firstNote || isTotal(row, used)) {
      findings.leaveOut({ code: 'not_data' }, row);
      return undefined;
    }
    above = cells;
    const isSkipped = skipped.has(row.line);
    if (isSkipped || isDayOff(row, used)) {
      findings.leaveOut({ code: isSkipped ? 'skipped' : 'day_off' }, row);
      return undefined;
    }
    return isReadable(row) ? row : undefined;
  });
}
