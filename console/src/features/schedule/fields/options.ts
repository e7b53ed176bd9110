/** Named records as a list's options, in order of name. */
export function optionsOf(
  records: readonly { id: string; name: string }[] = [],
): { value: string; label: string }[] {
  return records
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => a.label.localeCompare(b.label));
}
