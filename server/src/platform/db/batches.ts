/** One statement takes at most 65,535 parameters, so many rows go in several. */
const BATCH_ROWS = 1000;

export function* batchesOf<Row>(
  rows: readonly Row[],
  size = BATCH_ROWS,
): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += size) {
    yield rows.slice(start, start + size);
  }
}
