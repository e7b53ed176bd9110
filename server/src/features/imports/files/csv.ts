import { isAscii, isUtf8 } from 'node:buffer';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { LIMITS } from '@callmark/contract';
import { CsvError, type Info, type Options, parse } from 'csv-parse';
import { parse as parseNow } from 'csv-parse/sync';
import { FileFault } from '../faults';
import { type Place, type SheetRow, type Table, TOP_ROWS } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINES = 1_000_000;
const MAX_ROW_BYTES = 200_000;
const TOP_CHARACTERS = 100_000;
const CHUNK_BYTES = 8192;

async function decode(bytes: Buffer, encoding: string): Promise<string> {
  if (/^utf-?8$/i.test(encoding)) {
    const text = new TextDecoder().decode(bytes);
    // UTF-16 of Latin letters would pass as UTF-8, but for its zeros.
    if (!isUtf8(bytes) || bytes.subarray(0, 4).includes(0)) {
      const line = text.slice(0, text.search(/[\0\uFFFD]/)).split('\n').length;
      throw new FileFault('not_utf8', { line });
    }
    return text;
  }
  // It is slow to load, and few files need it.
  const { default: iconv } = await import('iconv-lite');
  const values = { encoding };
  if (!iconv.encodingExists(encoding)) {
    throw new FileFault('unknown_encoding', values);
  }
  if (isUtf8(bytes) && !isAscii(bytes)) {
    throw new FileFault('is_utf8', values);
  }
  const text = iconv.decode(bytes, encoding);
  if (/[\0\uFFFD]/.test(text)) {
    throw new FileFault('not_in_encoding', values);
  }
  return text;
}

/** A sheet whose columns were formatted to the bottom is saved with a million empty rows. */
function withoutEmptyTail(text: string): string {
  let end = text.length;
  while (end > 0 && ' \t\n,;|'.includes(text.charAt(end - 1))) {
    end -= 1;
  }
  const lineEnd = text.indexOf('\n', end);
  return lineEnd < 0 ? text : text.slice(0, lineEnd);
}

function fromLine(text: string, line: number): string {
  let start = 0;
  for (let passed = 1; passed < line; passed++) {
    start = text.indexOf('\n', start) + 1;
  }
  return text.slice(start);
}

async function* chunksOf(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await setImmediate();
  }
}

/** Reads from `start` until it has `limit` rows that are not empty. */
async function readRows(
  text: string,
  delimiter: string,
  limit: number,
  start: Place = { line: 1, row: 1 },
): ReturnType<Table['rowsBelow']> {
  const strict: Options = { delimiter, record_delimiter: '\n', trim: true };
  const bytes = Buffer.from(text);
  const rows: SheetRow[] = [];
  const enough = new AbortController();
  let next: Place = { line: start.line, row: start.row };
  let nextByte = 0;

  function keep(cells: string[], read: Info): null {
    const lastLine = start.line - 1 + read.lines;
    // A stray quote is accepted, unless it makes the following lines part of its cell.
    if (lastLine > next.line) {
      parseNow(bytes.subarray(nextByte, read.bytes), strict);
    }
    if (lastLine > MAX_LINES) {
      throw new FileFault('too_many_rows');
    }
    if (cells.some(cell => cell.trim())) {
      rows.push({ ...next, cells: cells.slice(0, LIMITS.importColumns) });
    }
    if (rows.length === limit) {
      enough.abort();
    }
    next = { line: lastLine + 1, row: next.row + 1 };
    nextByte = read.bytes;
    return null;
  }

  const parser = parse({
    ...strict,
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: MAX_ROW_BYTES,
    on_record: keep,
  });
  try {
    await pipeline(chunksOf(bytes), parser.resume(), { signal: enough.signal });
  } catch (error) {
    if (error instanceof CsvError) {
      return { rows, brokenAt: next };
    }
    if (!enough.signal.aborted) {
      throw error;
    }
  }
  return { rows: rows.slice(0, limit) };
}

/** A table for each separator that the file might use. Nothing guesses the encoding. */
export async function readCsv(
  bytes: Buffer,
  encoding = 'utf-8',
): Promise<Table[]> {
  const text = withoutEmptyTail(
    (await decode(bytes, encoding)).replace(/\r{1,2}\n|\r/g, '\n'),
  );
  const start = text.slice(0, TOP_CHARACTERS);
  return Promise.all(
    DELIMITERS.map(async delimiter => ({
      name: null,
      top: (await readRows(start, delimiter, TOP_ROWS)).rows,
      // From the header: csv-parse is slow on each row that is not as wide as its first.
      async rowsBelow(header: Place) {
        const { rows, brokenAt } = await readRows(
          fromLine(text, header.line),
          delimiter,
          LIMITS.importRows + 2,
          header,
        );
        return { rows: rows.slice(1), brokenAt };
      },
    })),
  );
}
