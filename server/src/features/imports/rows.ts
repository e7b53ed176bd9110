import { mapInSlices } from '../../platform/slices';
import { AmbiguousDate } from './cells/days';
import { clean } from './cells/text';
import type { Column } from './columns/column';
import { requireField } from './columns/map-columns';
import { mayFillDown } from './data-rows';
import { CellFault, CellWarning, type Remark } from './faults';
import type { SheetRow } from './files/table';
import type { Across } from './findings';
import type { Run } from './job';
import { isCode } from './wording/word-remark';

type Reader = (cell: string, heading: string) => unknown;

/** Each turns a cell that is not empty into its field's value, or throws a `CellFault`. */
export type Readers<Values> = {
  [Field in keyof Values]-?: (
    cell: string,
    heading: string,
  ) => Values[Field] | undefined;
};

export interface Row<Values> {
  source: SheetRow;
  /** A field is missing where the file has no column for it, or its cell is empty. */
  values: Values;
  /** The fields whose cell has a fault. */
  unread?: string[];
}

const NO_VALUE = /^(n\/a|null|[-–—])$/i;
/** Null is also a surname. */
const ALWAYS_TEXT = /^((first|last|full|venue)Name|title|role|venueAddress)$/;
const LINKED = /^(mapLink|whatsappLink)$/;
const FORMULA_ERROR = /^#(#{2,}|N\/[AD]|[¡¿]?[\p{Lu}/0]+[!?])$/u;
const MAX_REMEMBERED_CELLS = 2000;

/** The best comes first. */
function columnsFor({ sheet }: Run, field: string): Column[] {
  return sheet.columns
    .filter(column => column.field === field)
    .sort((a, b) => a.rank - b.rank);
}

function acrossOf(run: Run, field: string): Across {
  return columnsFor(run, field)[0] ?? { field };
}

export function hasField(run: Run, ...fields: string[]): boolean {
  return fields.some(
    field =>
      acrossOf(run, field).index !== undefined || run.options.constants[field],
  );
}

/** Puts the fault in the first of these fields that has a column. */
export function faultAt(
  run: Run,
  row: SheetRow,
  fields: string[],
  remark: Remark,
): void {
  const field = fields.find(each => hasField(run, each));
  run.findings.fault(remark, row, field ? acrossOf(run, field) : undefined);
}

/** Reports a value that any of these fields could give: in its row, or once if the file has none of them. */
export function reportMissing(
  run: Run,
  fields: string[],
  row?: Row<unknown>,
): void {
  const [field = ''] = fields;
  const name = `field_${field}`;
  if (!hasField(run, ...fields)) {
    const values = { field: isCode(name) ? { code: name } : field };
    run.findings.faultOnce(
      name,
      { code: 'missing_column', values },
      undefined,
      { field },
    );
  } else if (row && !fields.some(each => row.unread?.includes(each))) {
    const mayBeMerged =
      !run.options.fillDown &&
      row.source !== run.sheet.rows[0] &&
      fields.some(mayFillDown);
    faultAt(run, row.source, fields, {
      code: mayBeMerged ? 'empty_or_merged' : 'required',
    });
  }
}

/** For a value that several cells make. It reports a `CellFault`, and then answers undefined. */
export function attempt<Value>(
  run: Run,
  row: SheetRow,
  fields: string[],
  make: () => Value,
): Value | undefined {
  const value = valueOrFault(make);
  if (value instanceof CellFault) {
    faultAt(run, row, fields, value);
    return undefined;
  }
  return value;
}

function valueOrFault<Value>(make: () => Value): Value | CellFault {
  try {
    return make();
  } catch (error) {
    if (error instanceof CellFault) {
      return error;
    }
    throw error;
  }
}

function isBlank(cell = ''): boolean {
  return !cell || NO_VALUE.test(cell);
}

function readCell(
  read: Reader,
  field: string,
  cell: string,
  heading: string,
): unknown {
  if (FORMULA_ERROR.test(cell)) {
    return new CellFault(
      cell === '#UNSAVED!' ? 'formula_unsaved' : 'formula_error',
    );
  }
  if (!cell || (isBlank(cell) && !ALWAYS_TEXT.test(field))) {
    return undefined;
  }
  return valueOrFault(() => read(cell, heading));
}

/** Gives a row's value or its `CellFault`. A rota repeats most of its cells, so each is read once. */
function columnReader(
  run: Run,
  field: string,
  read: Reader,
): (row: SheetRow) => unknown {
  const columns = columnsFor(run, field);
  const [column] = columns;
  if (!column) {
    const value = readCell(
      read,
      field,
      clean(run.options.constants[field]),
      '',
    );
    return () => value;
  }
  const known = new Map<string, unknown>();
  const takesLinks = LINKED.test(field);
  return ({ cells, links }) => {
    const filled = columns.find(({ index }) => !isBlank(cells[index]));
    const text = cells[(filled ?? column).index] ?? '';
    // What is written overrules a link, which a spreadsheet keeps when the cell is typed over.
    const isLabel = takesLinks && !/\/\/|\d[.,]\d/.test(text);
    const cell = (isLabel && links?.[column.index]) || text;
    const value =
      known.get(cell) ?? readCell(read, field, cell, column.heading);
    if (known.size < MAX_REMEMBERED_CELLS) {
      known.set(cell, value);
    }
    return value;
  };
}

function report(
  { findings }: Run,
  fault: CellFault,
  row: SheetRow,
  across: Across,
): void {
  if (fault instanceof CellWarning) {
    findings.warn(fault, row);
  } else if (fault instanceof AmbiguousDate) {
    findings.faultOnce(fault.code, fault, row, across);
    if (findings.dateChoices.length === 0) {
      findings.dateChoices = fault.readings;
    }
  } else if (across.index === undefined) {
    findings.faultOnce(`constant ${across.field}`, fault, undefined, across);
  } else {
    findings.fault(fault, row, across);
  }
}

/** Reads every cell of every row, and reports each that it cannot. */
export function readRows<Values>(
  run: Run,
  readers: Readers<Values>,
): Promise<Row<Values>[]> {
  Object.keys(run.options.constants).forEach(field =>
    requireField(run.kind, field),
  );
  const fields = Object.entries<Reader>(readers)
    .filter(([field]) => hasField(run, field))
    .map(([field, read]) => ({
      field,
      valueIn: columnReader(run, field, read),
    }));
  const total = run.sheet.rows.length;

  return mapInSlices(run.sheet.rows, (source, index) => {
    const values: Record<string, unknown> = {};
    let unread: string[] | undefined;
    for (const { field, valueIn } of fields) {
      const value = valueIn(source);
      if (value instanceof CellFault) {
        report(run, value, source, acrossOf(run, field));
        if (!(value instanceof CellWarning)) {
          unread = [...(unread ?? []), field];
        }
      } else if (value !== undefined) {
        values[field] = value;
      }
    }
    run.onProgress?.({ stage: 'checking', done: index + 1, total });
    return { source, values: values as Values, unread };
  });
}
