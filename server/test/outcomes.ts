/** `ok`, or the code with which a call was refused. */
export const outcomeOf = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    (error: { code?: string }) => error.code ?? Promise.reject(error),
  );

/** As `outcomeOf`, with the refusal's finer cause. */
export const causeOrOk = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    (error: { code?: string; cause?: string }) =>
      error.code ? error.cause : Promise.reject(error),
  );

/** Makes the calls all at once, and counts each outcome. */
export async function race(
  count: number,
  call: (index: number) => Promise<unknown>,
) {
  const outcomes = await Promise.all(
    Array.from({ length: count }, (_, index) => outcomeOf(call(index))),
  );
  const tally: Record<string, number> = {};
  for (const outcome of outcomes) {
    tally[outcome] = (tally[outcome] ?? 0) + 1;
  }
  return tally;
}
