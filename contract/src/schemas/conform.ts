import * as z from 'zod';

// A phone updates months before or after its server, and opens the cache that
// an earlier release wrote. So it fits each record to its own schema first.

const assumedValues = new WeakMap<z.core.$ZodType, unknown>();

/**
 * Says what the phone assumes when this field is missing, or holds a choice that it does
 * not know. Without this, a nullable field becomes null and a list loses the item.
 */
export function assuming<Schema extends z.ZodType>(
  schema: Schema,
  value: z.output<Schema>,
): Schema {
  const copy = schema.clone();
  assumedValues.set(copy, value);
  return copy;
}

/** Returns undefined for a value that cannot be used. */
type Conform = (value: unknown) => unknown;

function conformObject({ shape }: z.ZodObject): Conform {
  const fields = Object.entries(shape).map(
    ([name, field]) => [name, conformField(field)] as const,
  );
  return value => {
    if (typeof value !== 'object' || value === null) {
      return undefined;
    }
    let record = value as Record<string, unknown>;
    for (const [name, conform] of fields) {
      const fitted = conform(record[name]);
      if (fitted !== undefined && fitted !== record[name]) {
        record = { ...record, [name]: fitted };
      }
    }
    return record;
  };
}

function conformArray({ element }: z.ZodArray): Conform {
  const conform = conformField(element);
  return value => {
    const items: unknown[] = Array.isArray(value) ? value : [];
    const fitted = items.map(conform);
    return fitted.every((item, index) => item === items[index])
      ? items
      : fitted.filter(item => item !== undefined);
  };
}

function conformType(schema: z.core.$ZodType): Conform {
  if (schema instanceof z.ZodNullable) {
    const conform = conformField(schema.unwrap());
    return value =>
      value === null || value === undefined ? null : (conform(value) ?? null);
  }
  if (schema instanceof z.ZodEnum) {
    const choices = new Set<unknown>(schema.options);
    return value => (choices.has(value) ? value : undefined);
  }
  if (schema instanceof z.ZodArray) {
    return conformArray(schema);
  }
  return schema instanceof z.ZodObject ? conformObject(schema) : value => value;
}

function conformField(schema: z.core.$ZodType): Conform {
  const conform = conformType(schema);
  const assumed = assumedValues.get(schema);
  return assumed === undefined ? conform : value => conform(value) ?? assumed;
}

/** Fills in missing fields and replaces unknown choices. A record that needs neither is returned as it is. */
export function conformTo<Item>(
  schema: z.ZodType<Item>,
): (record: Item) => Item {
  return conformType(schema) as (record: Item) => Item;
}
