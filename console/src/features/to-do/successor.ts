/** Of the rows that are left, the nearest after the one that has gone, or else before it. */
export function successorOf<Row extends { id: string }>(
  goneId: string,
  before: readonly Row[],
  after: readonly Row[],
): Row | undefined {
  const place = before.findIndex(({ id }) => id === goneId);
  const left = new Map(after.map(row => [row.id, row]));
  const nearest = [
    ...before.slice(place),
    ...before.slice(0, place).reverse(),
  ].find(({ id }) => left.has(id));
  return place < 0 ? undefined : nearest && left.get(nearest.id);
}
