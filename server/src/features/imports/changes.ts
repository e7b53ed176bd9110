import { line } from './cells/text';

/** Spacing, and the order of a list, do not survive a spreadsheet, so they are no change. */
function isSame(given: unknown, stored: unknown): boolean {
  if (Array.isArray(given) && Array.isArray(stored)) {
    return given.toSorted().join() === stored.toSorted().join();
  }
  return typeof given === 'string' && typeof stored === 'string'
    ? given === stored || line(given) === line(stored)
    : given === stored;
}

/** The given values that differ from the stored ones. One that is undefined was not given, and changes nothing. */
export function changesTo<Given extends object>(
  stored: object,
  given: Given,
): Partial<Given> {
  const changes: Partial<Given> = {};
  for (const field of Object.keys(given) as (keyof Given)[]) {
    const value = given[field];
    if (value !== undefined && !isSame(value, Reflect.get(stored, field))) {
      changes[field] = value;
    }
  }
  return changes;
}

/** The stored value of each field that changes. */
export function valuesBefore(stored: object, changes: object): object {
  return Object.fromEntries(
    Object.keys(changes).map(field => [field, Reflect.get(stored, field)]),
  );
}
