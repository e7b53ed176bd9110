/** A calculation that can be paused wherever it yields. */
export type Steps<Result> = Generator<void, Result, void>;

const ITEMS_A_STEP = 20;
/** Half a frame. */
const TURN_MS = 8;

export function* forEachInSteps<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
): Steps<void> {
  for (let at = 0; at < items.length; at += ITEMS_A_STEP) {
    items.slice(at, at + ITEMS_A_STEP).forEach(visit);
    yield;
  }
}

/** Each call works for a moment, and answers with the result once there is one. */
export function inTurns<Result extends object>(
  steps: Steps<Result>,
): () => Result | undefined {
  let result: Result | undefined;
  return () => {
    const until = Date.now() + TURN_MS;
    while (!result && Date.now() < until) {
      result = steps.next().value ?? undefined;
    }
    return result;
  };
}
