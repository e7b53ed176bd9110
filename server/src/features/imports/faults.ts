/** A record's first line in the file, and its row in a spreadsheet: a cell may hold several lines. */
export interface Place {
  line: number;
  row: number;
}

export interface Column {
  index: number;
  heading: string;
  required?: boolean;
}

/** Thrown by a cell's reader, with a sentence or the name of one of the contract's faults. */
export class CellFault extends Error {}

/** Its message lists every fault, one a line. */
export class FileFaults extends Error {
  constructor(readonly faults: readonly string[]) {
    const count = faults.length === 1 ? '1 fault' : `${faults.length} faults`;
    super([...faults, `${count}. Nothing was imported.`].join('\n'));
  }
}

function letterOf(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : letterOf(Math.floor(index / 26) - 1) + last;
}

export function placed(
  sentence: string,
  { line, row }: Place,
  column?: Column,
): string {
  const down = row === line ? `Line ${line}` : `Line ${line} (row ${row})`;
  const across = column
    ? `, column ${letterOf(column.index)} (${column.heading})`
    : '';
  return `${down}${across}: ${sentence}`;
}
