/** Each sentence's path, with the values that it takes. */
export function outline(tree: object, prefix = ''): string[] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? `${prefix}${key} ${value ? '' : 'empty '}${(value.match(/\{\w+[,}]/g) ?? []).sort()}`
      : outline(value, `${prefix}${key}.`),
  );
}
