import * as z from 'zod';

type Schema = z.core.$ZodType;

/** The forms that a schema accepts, with its wrappers taken off. */
function formsOf(schema: Schema): Schema[] {
  if (
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodDefault ||
    schema instanceof z.ZodPrefault
  ) {
    return formsOf(schema.unwrap());
  }
  if (schema instanceof z.ZodUnion) {
    return schema.options.flatMap(formsOf);
  }
  return schema instanceof z.ZodPipe ? formsOf(schema.in) : [schema];
}

/** The dotted path of each field, at any depth, that none of the schemas has. */
export function unknownFields(
  value: unknown,
  schemas: readonly Schema[],
  path = '',
): string[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  const forms = schemas.flatMap(formsOf);
  if (Array.isArray(value)) {
    const items = forms.flatMap(form =>
      form instanceof z.ZodArray ? [form.element] : [],
    );
    return value.flatMap((item, index) =>
      unknownFields(item, items, `${path}${index}.`),
    );
  }
  const shapes = forms.flatMap(form =>
    form instanceof z.ZodObject ? [form.shape] : [],
  );
  // A map may have any keys, and an object where none belongs is the schema's to refuse.
  if (shapes.length === 0) {
    return [];
  }
  return Object.entries(value).flatMap(([name, member]) => {
    const fields = shapes
      .filter(shape => Object.hasOwn(shape, name))
      .map(shape => shape[name]);
    return fields.length > 0
      ? unknownFields(member, fields, `${path}${name}.`)
      : [path + name];
  });
}
