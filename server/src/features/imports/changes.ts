import { isDeepStrictEqual } from 'node:util';

/** The given values that differ from the stored ones. One that is undefined was not given, and changes nothing. */
export function changesTo<Given extends object>(
  stored: object,
  given: Given,
): Partial<Given> {
  return Object.fromEntries(
    Object.entries(given).filter(
      ([field, value]) =>
        value !== undefined &&
        !isDeepStrictEqual(value, Reflect.get(stored, field)),
    ),
  ) as Partial<Given>;
}

/** The stored value of each field that changes. */
export function valuesBefore(stored: object, changes: object): object {
  return Object.fromEntries(
    Object.keys(changes).map(field => [field, Reflect.get(stored, field)]),
  );
}
