import { Buffer } from 'node:buffer';
import { unzipSync, zipSync } from 'fflate';
import { parseCellRef } from 'hucre/xlsx';

// What a workbook will cost to parse can be told from its markup, in a small
// part of the time. A part's weight is its memory, counted in a sheet's tags.

/** A filled cell is two tags, and its row has one more. */
const CELL_WEIGHT = 2.1;
/** The reader pads a sheet to a rectangle. */
const GAP_WEIGHT = 0.1;
/** Any other part is parsed into a tree, which is dropped before the next. */
const NODE_WEIGHT = 2.5;

const SHEET = /worksheets\/[^/]+\.xml$/i;
const TAG = /<[^/]/g;
const FILLED_ROW = /<\/(?:\w+:)?c>\s*<\/(?:\w+:)?row>/g;
const CELL_NAME = / r="([A-Z]+\d+)"/g;
/** It has only a format, and the next cell does not count its place from it. */
const BLANK_CELL = /<c r=[^<>]*\/>(?=<c r=|<\/row>)/g;

export class Refused extends Error {}

export function requireAtMost(limit, amount, fault = 'workbook_too_large') {
  if (amount > limit) {
    throw new Refused(fault);
  }
}

/** Stops counting once past the limit. */
function countOf(pattern, xml, limit) {
  const finder = new RegExp(pattern);
  let count = 0;
  while (count <= limit && finder.test(xml)) {
    count++;
  }
  return count;
}

function paddingWeight(xml, maxColumns) {
  let [rows, columns] = [0, 0];
  for (const [, name] of xml.matchAll(CELL_NAME)) {
    const { row, col } = parseCellRef(name);
    if (col < maxColumns) {
      rows = Math.max(rows, row + 1);
      columns = Math.max(columns, col + 1);
    }
  }
  return rows * (1 + columns * GAP_WEIGHT);
}

/** Unzipped bytes lie outside the heap and so escape its cap: each part gets the size that it declares, and no more. */
function markupParts(bytes, maxBytes) {
  let total = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      const isNeeded = /\.(xml|rels)$/i.test(name);
      total += isNeeded ? Math.max(size, originalSize) : 0;
      requireAtMost(maxBytes, total);
      return isNeeded;
    },
  });
}

/** The workbook without its pictures, blank cells or compression, unless it is too large to parse. */
export function unpack(bytes, { maxBytes, maxRows, maxColumns, maxCells }) {
  const parts = markupParts(bytes, maxBytes);
  const maxWeight = maxCells * CELL_WEIGHT;
  let weight = 0;

  for (const name of Object.keys(parts)) {
    const { buffer, byteOffset, length } = parts[name];
    const part = Buffer.from(buffer, byteOffset, length);
    // Latin-1 gives every byte back as it was.
    const xml = part.toString('latin1').replace(BLANK_CELL, '');
    if (SHEET.test(name)) {
      requireAtMost(
        maxRows,
        countOf(FILLED_ROW, xml, maxRows),
        'too_many_rows',
      );
      weight += countOf(TAG, xml, maxWeight);
      requireAtMost(maxWeight, weight);
      weight += paddingWeight(xml, maxColumns);
      requireAtMost(maxWeight, weight);
      parts[name] = part.subarray(0, part.write(xml, 'latin1'));
    } else {
      requireAtMost(maxWeight, countOf(TAG, xml, maxWeight) * NODE_WEIGHT);
    }
  }
  return zipSync(parts, { level: 0 });
}
