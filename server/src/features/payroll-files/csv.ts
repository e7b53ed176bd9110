import { stringify } from 'csv-stringify/sync';
import type { FileQuery, Payee } from './payees';

/** One kind of file. A row is keyed by column, and may leave any blank. */
export interface Layout {
  fileName: string;
  columns: string[];
  /** Excel reads a file as UTF-8 only with a byte-order mark, which an importer may take for part of the first column's name. */
  bom: boolean;
  rowsOf: (payee: Payee) => object[];
}

/** A cell that is a number, so that its minus sign is not taken for a formula's. */
export function figure(decimal: string | null): number | null {
  return decimal === null ? null : Number(decimal);
}

/** A spreadsheet that writes 12,50 also expects semicolons between cells. */
const MARKS = {
  point: { decimalMark: '.', delimiter: ',' },
  comma: { decimalMark: ',', delimiter: ';' },
};

export async function* writeCsv(
  pages: AsyncIterable<Payee[]>,
  { columns, bom, rowsOf }: Layout,
  decimal: FileQuery['decimal'] = 'point',
): AsyncGenerator<string> {
  const { decimalMark, delimiter } = MARKS[decimal];
  // Two decimals, or up to four for a rate.
  const number = (value: number): string =>
    value
      .toFixed(4)
      .replace(/0{1,2}$/, '')
      .replace('.', decimalMark);
  let first = true;
  for await (const page of pages) {
    yield stringify(page.flatMap(rowsOf), {
      columns,
      header: first,
      bom: bom && first,
      delimiter,
      record_delimiter: 'windows',
      // By itself the library quotes only a whole CRLF.
      quoted_match: /[\r\n]/,
      escape_formulas: true,
      cast: { number },
    });
    first = false;
  }
}
