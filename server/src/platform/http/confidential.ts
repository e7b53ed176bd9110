import * as z from 'zod';

/** Confidential whatever their type. Money needs no entry, since it is known by its type. */
const CONFIDENTIAL_FIELDS = new Set([
  'dateOfBirth',
  'addressLine',
  'postcode',
  'bankLast4',
  'payrollRef',
  'fileKey',
  'receiptKey',
  'lines',
]);

/** Hours are the only decimals that are shown. */
const HOURS_FIELD = /(^h|H)ours$/;

function isDecimal(schema: z.ZodString): boolean {
  return schema.safeParse('12.50').success && !schema.safeParse('text').success;
}

function openFields({ shape }: z.ZodObject): z.ZodObject | null {
  const fields = Object.entries(shape)
    .filter(([name]) => !CONFIDENTIAL_FIELDS.has(name))
    .map(([name, field]) => [name, openPart(field, name)])
    .filter(([, field]) => field);
  return fields.length > 0 ? z.object(Object.fromEntries(fields)) : null;
}

/** What may be shown of a field, or null for nothing. A type that could hold anything shows nothing. */
function openPart(schema: z.core.$ZodType, name: string): z.ZodType | null {
  if (schema instanceof z.ZodObject) {
    return openFields(schema);
  }
  if (schema instanceof z.ZodArray) {
    return openPart(schema.element, name)?.array() ?? null;
  }
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional) {
    return openPart(schema.unwrap(), name)?.nullish() ?? null;
  }
  if (schema instanceof z.ZodRecord) {
    const value = openPart(schema.valueType, name);
    return value && z.record(z.string(), value);
  }
  if (schema instanceof z.ZodUnion) {
    const options = schema.options.map(option => openPart(option, name));
    return options.every(option => option !== null) ? z.union(options) : null;
  }
  if (schema instanceof z.ZodString) {
    return isDecimal(schema) && !HOURS_FIELD.test(name) ? null : schema;
  }
  return schema instanceof z.ZodStringFormat ||
    schema instanceof z.ZodNumber ||
    schema instanceof z.ZodBoolean ||
    schema instanceof z.ZodEnum ||
    schema instanceof z.ZodLiteral ||
    schema instanceof z.ZodNull
    ? schema
    : null;
}

const openSchemas = new WeakMap<z.ZodType, z.ZodType>();

/**
 * An answer's schema without money, home addresses, birth dates or the keys of documents and
 * receipts, at any depth. Parsing an answer with it drops them, so no handler has to.
 */
export function withoutConfidential(answer: z.ZodType): z.ZodType {
  const open = openSchemas.get(answer) ?? openPart(answer, '') ?? z.object({});
  openSchemas.set(answer, open);
  return open;
}
