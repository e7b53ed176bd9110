import { setImmediate } from 'node:timers/promises';

/** A photo and its check-in take some 25 turns of the event loop, and each waits for a slice. */
const SLICE_MS = 1;

/** A long loop, which lets other requests be answered meanwhile. */
export async function eachInSlices<Item>(
  items: Iterable<Item>,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  let index = 0;
  let until = performance.now() + SLICE_MS;
  for (const item of items) {
    visit(item, index++);
    if (performance.now() > until) {
      await setImmediate();
      until = performance.now() + SLICE_MS;
    }
  }
}

/** The same, keeping each result that is not undefined. */
export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  map: (item: Item, index: number) => Result | undefined,
): Promise<Result[]> {
  const results: Result[] = [];
  await eachInSlices(items, (item, index) => {
    const result = map(item, index);
    if (result !== undefined) {
      results.push(result);
    }
  });
  return results;
}

/** The same, listing each item under each of its keys. */
export async function indexInSlices<Item>(
  items: readonly Item[],
  keysOf: (item: Item) => string[] | string | undefined,
): Promise<Map<string | undefined, Item[]>> {
  const index = new Map<string | undefined, Item[]>();
  await eachInSlices(items, item => {
    for (const key of [keysOf(item)].flat()) {
      if (key && !index.get(key)?.push(item)) {
        index.set(key, [item]);
      }
    }
  });
  return index;
}
