import { Buffer } from 'node:buffer';
import { unzipSync, zipSync } from 'fflate';
import { readXlsx } from 'hucre/xlsx';

// Plain JavaScript, because a worker thread loads its file without the compiler.

const ROWS_A_CHUNK = 500;
const DAY_MS = 86_400_000;
/** A time with no date is counted from a workbook's first day, in either of its calendars. */
const FIRST_DAYS = ['1904-01-01', '1899-12-31', '1899-12-30'].map(Date.parse);
const LONGEST_TIME_MS = 8 * DAY_MS;

class Refused extends Error {}

/** Counts a piece of markup, which refuses a huge sheet without parsing it. */
function countOf(markup, part) {
  const xml = Buffer.from(part.buffer, part.byteOffset, part.length);
  const wanted = Buffer.from(markup);
  let count = 0;
  for (let at = 0; (at = xml.indexOf(wanted, at + 1)) > 0;) {
    count++;
  }
  return count;
}

/**
 * The workbook without its pictures or compression. Unzipped bytes lie outside the
 * heap and so escape its cap: here each part gets the size that it declares, and no more.
 */
function unpacked(bytes, { maxBytes, maxRows, maxCells }) {
  let total = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      const isNeeded = /\.(xml|rels)$/i.test(name);
      total += isNeeded ? Math.max(size, originalSize) : 0;
      if (total > maxBytes) {
        throw new Refused('workbook_too_large');
      }
      return isNeeded;
    },
  });
  let cells = 0;
  for (const part of Object.values(parts)) {
    if (countOf('</c></row>', part) > maxRows) {
      throw new Refused('too_many_rows');
    }
    cells += countOf('<c ', part);
  }
  if (cells > maxCells) {
    throw new Refused('workbook_too_large');
  }
  return zipSync(parts, { level: 0 });
}

const twoDigits = number => String(Math.floor(number)).padStart(2, '0');

function clockText(seconds) {
  const clock = `${twoDigits(seconds / 3600)}:${twoDigits((seconds / 60) % 60)}`;
  return seconds % 60 ? `${clock}:${twoDigits(seconds % 60)}` : clock;
}

/** A date's UTC digits are the ones that the sheet shows, though often a millisecond short. */
function dateText(date, format) {
  const ms = Math.round(date.getTime() / 1000) * 1000;
  const first = FIRST_DAYS.find(day => ms >= day && ms < day + LONGEST_TIME_MS);
  if (first) {
    return clockText((ms - first) / 1000);
  }
  const midnight = Math.floor(ms / DAY_MS) * DAY_MS;
  const day = new Date(midnight).toJSON()?.split('T')[0];
  if (!day) {
    return '#NUM!';
  }
  return ms > midnight || /h/i.test(format)
    ? `${day} ${clockText((ms - midnight) / 1000)}`
    : day;
}

/** Every digit that was typed, with the zeros or the currency that its format adds. */
function numberText(number, format) {
  const text = String(
    Number.isInteger(number) ? number : Number(number.toPrecision(15)),
  );
  if (/^0[0 \\-]+$/.test(format) && /^\d+$/.test(text)) {
    return text.padStart(format.match(/0/g).length, '0');
  }
  const [, named, sign] =
    /\[\$([^\]-]+)|([£€¥]|(?<=["\\])\$)/.exec(format) ?? [];
  return (named ?? sign ?? '') + text;
}

function cellText(value, cell) {
  const format = cell?.style?.numFmt ?? '';
  if (value instanceof Date) {
    return dateText(value, format);
  }
  if (typeof value === 'number') {
    return numberText(value, format);
  }
  return String(value ?? (cell?.formula === undefined ? '' : '#UNSAVED!'));
}

function linkOf({ hyperlink, formula = '' } = {}) {
  return hyperlink?.target ?? /^HYPERLINK\("([^"]+)"[,;)]/i.exec(formula)?.[1];
}

function readRow(sheet, values, index) {
  const row = { line: index + 1, row: index + 1 };
  row.cells = values.map((value, column) => {
    const cell = sheet.cells?.get(`${index},${column}`);
    const link = linkOf(cell);
    if (link) {
      row.links = { ...row.links, [column]: link };
    }
    if (cell?.style?.font?.strikethrough) {
      row.struck = [...(row.struck ?? []), column];
    }
    return cellText(value, cell);
  });
  row.cells.length = row.cells.findLastIndex(cell => cell.trim()) + 1;
  row.hidden = sheet.rowDefs?.get(index)?.hidden;
  return row;
}

/** A cell that is merged downward belongs to each of its rows. */
function fillMerges(rows, merges = []) {
  for (const { startRow, endRow, startCol, endCol } of merges) {
    const top = rows[startRow];
    const text = top?.cells[startCol];
    if (text && endCol - startCol >= 2) {
      top.isBanner = top.cells.filter(Boolean).length === 1;
    }
    for (const { cells } of text ? rows.slice(startRow + 1, endRow + 1) : []) {
      if (cells.length > 0) {
        cells.push(...Array(Math.max(0, startCol - cells.length)).fill(''));
        cells[startCol] = text;
      }
    }
  }
}

function rowsOf(sheet) {
  const all = sheet.rows.map((values, index) => readRow(sheet, values, index));
  fillMerges(all, sheet.merges);
  return all.filter(({ cells }) => cells.length > 0);
}

/** A workbook stores a repeated text once, so its cells can come to far more than its size. */
function requireAtMost(maxCharacters, sheets) {
  let total = 0;
  for (const { cells, links = {} } of sheets.flat()) {
    for (const text of [...cells, ...Object.values(links)]) {
      total += text.length + 1;
    }
  }
  if (total > maxCharacters) {
    throw new Refused('workbook_too_large');
  }
}

/** JSON that the main thread can parse a little at a time. */
function inChunks(rows) {
  const chunks = [];
  for (let start = 0; start < rows.length; start += ROWS_A_CHUNK) {
    chunks.push(JSON.stringify(rows.slice(start, start + ROWS_A_CHUNK)));
  }
  return chunks;
}

export default async function read({ bytes, range, ...limits }) {
  try {
    const { sheets } = await readXlsx(unpacked(bytes, limits), {
      readStyles: true,
      range,
    });
    const rows = sheets.map(rowsOf);
    requireAtMost(limits.maxCharacters, rows);
    return {
      sheets: sheets.map(({ name, hidden, veryHidden }, index) => ({
        name,
        hidden: hidden || veryHidden,
        chunks: inChunks(rows[index]),
      })),
    };
  } catch (error) {
    if (error instanceof Refused) {
      return { fault: error.message };
    }
    const isLarge = /over the \d+ limit/.test(error.message);
    return { fault: isLarge ? 'workbook_too_large' : 'bad_workbook' };
  }
}
