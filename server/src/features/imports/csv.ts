import { isUtf8 } from 'node:buffer';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import { FileFaults, type Place } from './faults';

export interface CsvRecord extends Place {
  cells: string[];
}

interface Csv {
  /** Without the empty ones. */
  records: CsvRecord[];
  /** Where reading stopped at quotes that do not pair up. */
  brokenAt?: Place;
}

const MAX_LINES = 1_000_000;

/** A sheet whose columns were formatted to the bottom is saved with a million empty rows. */
function withoutEmptyTail(text: string): string {
  let end = text.length;
  while (/[\s,;|]/.test(text.charAt(end - 1))) {
    end -= 1;
  }
  return text.slice(0, `${text}\n`.indexOf('\n', end));
}

export function textOf(bytes: Uint8Array): string {
  const text = withoutEmptyTail(
    new TextDecoder().decode(bytes).replace(/\r{1,2}\n|\r/g, '\n'),
  );
  // UTF-16 of Latin letters would pass as UTF-8, but for its zeros.
  if (!isUtf8(bytes) || bytes.subarray(0, 4).includes(0)) {
    const line = text.slice(0, text.search(/[\0\uFFFD]/)).split('\n').length;
    throw new FileFaults([
      `Line ${line}: This is not UTF-8 text. Save the sheet again as "CSV UTF-8".`,
    ]);
  }
  if (text.split('\n', MAX_LINES + 1).length > MAX_LINES) {
    throw new FileFaults(['The file has more than a million lines. Split it.']);
  }
  return text;
}

/** Reads from `start` until `most` records that are not empty. */
export function readCsv(
  text: string,
  delimiter: string,
  limit: number,
  start: Place = { line: 1, row: 1 },
): Csv {
  const strict: Options = { delimiter, record_delimiter: '\n', trim: true };
  const lines = text.split('\n');
  const records: CsvRecord[] = [];
  let next: Place = { line: start.line, row: start.row };

  function keep(cells: string[], lastLine: number): string[] | null {
    // A stray quote is accepted, unless it makes the following lines part of its cell.
    if (lastLine > next.line) {
      parse(lines.slice(next.line - 1, lastLine).join('\n'), strict);
    }
    const filled = cells.some(cell => cell.trim());
    if (filled) {
      records.push({ ...next, cells });
    }
    next = { line: lastLine + 1, row: next.row + 1 };
    return filled ? cells : null;
  }

  try {
    parse(lines.slice(start.line - 1).join('\n'), {
      ...strict,
      relax_quotes: true,
      relax_column_count: true,
      to: limit,
      on_record: (cells, context) =>
        keep(cells, start.line - 1 + context.lines),
    });
    return { records };
  } catch (error) {
    if (error instanceof CsvError) {
      return { records, brokenAt: next };
    }
    throw error;
  }
}
