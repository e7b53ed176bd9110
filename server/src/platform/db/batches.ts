/** One statement takes at most 65,535 parameters, so many rows go in several. */
const BATCH_ROWS = 1000;

export function* batchesOf<Row>(rows: readonly Row[]): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    yield rows.slice(start, start + BATCH_ROWS);
  }
}
