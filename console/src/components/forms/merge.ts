import isEqual from 'fast-deep-equal';

export type FieldOf<Values> = keyof Values & string;

export function differingFields<Values extends object>(
  a: Values,
  b: Values,
): FieldOf<Values>[] {
  return (Object.keys({ ...a, ...b }) as FieldOf<Values>[]).filter(
    field => !isEqual(a[field], b[field]),
  );
}

export function pickFields<Values, Field extends keyof Values>(
  values: Values,
  fields: Field[],
): Pick<Values, Field> {
  return Object.fromEntries(
    fields.map(field => [field, values[field]]),
  ) as Pick<Values, Field>;
}

/** What a colleague changed, by whether the reader has typed something else there. */
export interface Merge<Values> {
  adopted: FieldOf<Values>[];
  conflicts: FieldOf<Values>[];
}

export function compareEdits<Values extends object>(
  base: Values,
  mine: Values,
  theirs: Values,
): Merge<Values> {
  const typed = differingFields(base, mine);
  const changed = differingFields(base, theirs).filter(
    field => !isEqual(mine[field], theirs[field]),
  );
  return {
    adopted: changed.filter(field => !typed.includes(field)),
    conflicts: changed.filter(field => typed.includes(field)),
  };
}
