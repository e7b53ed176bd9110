/** Names the rows that a bulk call left out. */
export function nameAmong(
  rows: readonly { id: string; name: string }[],
): (id: string) => string | undefined {
  const names = new Map(rows.map(({ id, name }) => [id, name]));
  return id => names.get(id);
}
