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

/** A lower bound, which refuses a huge sheet without parsing it. */
function filledRowsIn(part) {
  const xml = Buffer.from(part.buffer, part.byteOffset, part.length);
  let count = 0;
  for (let at = 0; (at = xml.indexOf('</c></row>', at + 1)) > 0;) {
    count++;
  }
  return count;
}

/**
 * The workbook without its pictures or compression. Unzipped bytes lie outside the
 * heap and so escape its cap: here each part gets the size that it declares, and no more.
 */
function unpacked(bytes, { maxBytes, maxRows }) {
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
  if (Object.values(parts).some(part => filledRowsIn(part) > maxRows)) {
    throw new Refused('too_many_rows');
  }
  return zipSync(parts, { level: 0 });
}

/** A date's UTC digits are the ones that the sheet shows. */
function dateText(date, format) {
  const ms = Math.round(date.getTime() / 1000) * 1000;
  const [day, time] = (new Date(ms).toJSON() ?? '').split('T');
  if (!time) {
    return '#NUM!';
  }
  const clock = time.slice(0, time.slice(6, 8) === '00' ? 5 : 8);
  const length = FIRST_DAYS.map(first => ms - first).find(
    since => since >= 0 && since < LONGEST_TIME_MS,
  );
  if (length !== undefined) {
    const hours = String(Math.floor(length / 3_600_000));
    return hours.padStart(2, '0') + clock.slice(2);
  }
  return clock !== '00:00' || /h/i.test(format) ? `${day} ${clock}` : day;
}

/** Every digit that was typed, with the zeros or the currency that its format adds. */
function numberText(number, format) {
  const text = String(Number(number.toPrecision(15)));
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

/** As JSON in chunks, which the main thread can parse a little at a time. */
function readSheet(sheet) {
  const all = sheet.rows.map((values, index) => readRow(sheet, values, index));
  fillMerges(all, sheet.merges);
  const rows = all.filter(({ cells }) => cells.length > 0);
  const chunks = [];
  for (let start = 0; start < rows.length; start += ROWS_A_CHUNK) {
    chunks.push(JSON.stringify(rows.slice(start, start + ROWS_A_CHUNK)));
  }
  return { name: sheet.name, hidden: sheet.hidden || sheet.veryHidden, chunks };
}

export default async function read({ bytes, range, ...limits }) {
  try {
    const { sheets } = await readXlsx(unpacked(bytes, limits), {
      readStyles: true,
      range,
    });
    return { sheets: sheets.map(readSheet) };
  } catch (error) {
    if (error instanceof Refused) {
      return { fault: error.message };
    }
    const isLarge = /over the \d+ limit/.test(error.message);
    return { fault: isLarge ? 'workbook_too_large' : 'bad_workbook' };
  }
}
