import { readXlsx } from 'hucre/xlsx';
import { Refused, requireAtMost, unpack } from './unpack.js';

// Plain JavaScript, because a worker thread loads its file without the compiler.

const ROWS_A_CHUNK = 500;
const DAY_MS = 86_400_000;
/** A time with no date is counted from a workbook's first day, in either of its calendars. */
const FIRST_DAYS = ['1904-01-01', '1899-12-31', '1899-12-30'].map(Date.parse);
const LONGEST_TIME_MS = 8 * DAY_MS;
const EMPTY_ROW = { cells: [] };

const twoDigits = number => String(Math.floor(number)).padStart(2, '0');

function clockText(seconds) {
  const clock = `${twoDigits(seconds / 3600)}:${twoDigits((seconds / 60) % 60)}`;
  return seconds % 60 ? `${clock}:${twoDigits(seconds % 60)}` : clock;
}

/** As `h:mm` does, and neither `d mmm h:mm` nor `[h]:mm`, which counts hours past 24. */
function showsOnlyTheClock(format) {
  const codes = format.replace(/\[[^\]]*\]|"[^"]*"/g, '');
  return /h/i.test(codes) && !/[dy]/i.test(codes) && !/\[h/i.test(format);
}

/** A date's UTC digits are the ones that the sheet shows, though often a millisecond short. */
function dateText(date, format) {
  const ms = Math.round(date.getTime() / 1000) * 1000;
  const midnight = Math.floor(ms / DAY_MS) * DAY_MS;
  // Such a cell may hide a day that nobody meant: the one that it was copied from.
  if (showsOnlyTheClock(format)) {
    return clockText((ms - midnight) / 1000);
  }
  const first = FIRST_DAYS.find(day => ms >= day && ms < day + LONGEST_TIME_MS);
  if (first) {
    return clockText((ms - first) / 1000);
  }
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
  // Half past nine is often typed as the number 9.30.
  const zero = /\.00(?![0#])/.test(format) && /\.\d$/.test(text) ? '0' : '';
  return (named ?? sign ?? '') + text + zero;
}

function cellText(value, cell) {
  const format = cell?.style?.numFmt ?? '';
  if (value instanceof Date) {
    return dateText(value, format);
  }
  if (typeof value === 'number') {
    return numberText(value, format);
  }
  return String(value);
}

function linkOf({ hyperlink, formula = '' } = {}) {
  return hyperlink?.target ?? /^HYPERLINK\("([^"]+)"[,;)]/i.exec(formula)?.[1];
}

function readRow(sheet, values, index) {
  const row = { line: index + 1, row: index + 1 };
  row.cells = values.map((value, column) => {
    if (value === null) {
      return '';
    }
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

function markUnsavedFormulas({ rows, cells = [] }) {
  for (const [place, { value, formula }] of cells) {
    if (value === null && formula !== undefined) {
      const [row, column] = place.split(',');
      rows[row][column] = '#UNSAVED!';
    }
  }
}

function rowsOf(sheet) {
  markUnsavedFormulas(sheet);
  const all = sheet.rows.map((values, index) =>
    values.every(value => value === null)
      ? EMPTY_ROW
      : readRow(sheet, values, index),
  );
  fillMerges(all, sheet.merges);
  return all.filter(({ cells }) => cells.length > 0);
}

/** A workbook stores a repeated text once, so its cells can come to far more than its size. */
function charactersIn(sheets) {
  let total = 0;
  for (const { cells, links = {} } of sheets.flat()) {
    for (const text of [...cells, ...Object.values(links)]) {
      total += text.length + 1;
    }
  }
  return total;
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
    const { sheets } = await readXlsx(unpack(bytes, limits), {
      readStyles: true,
      range,
    });
    const rows = sheets.map(rowsOf);
    requireAtMost(limits.maxCharacters, charactersIn(rows));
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
