/** A row's first line in the file, and its number in a spreadsheet: a cell may hold several lines. */
export interface Place {
  line: number;
  row: number;
}

/** A row that is not empty. */
export interface SheetRow extends Place {
  cells: string[];
  /** By column, where a workbook's cell links to. */
  links?: Record<number, string>;
  /** The columns whose cell is crossed out. */
  struck?: number[];
  hidden?: boolean;
  /** One cell, merged across the table. */
  isBanner?: boolean;
}

/** A workbook's sheet, or a text file as one separator would split it. */
export interface Table {
  /** Null for a text file. */
  name: string | null;
  hidden?: boolean;
  /** Its first rows, among which the header must be. */
  top: SheetRow[];
  /** `brokenAt` is where reading stopped, at quotes that do not pair up. */
  rowsBelow: (header: Place) => Promise<{ rows: SheetRow[]; brokenAt?: Place }>;
}

export const TOP_ROWS = 50;
