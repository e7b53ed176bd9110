import { expect, it } from 'vitest';
import * as z from 'zod';
import { agencySchema } from './agency';
import { assuming, conformTo } from './conform';
import { profileSchema } from './profile';
import { SYNCED_SCHEMAS } from './sync';

const colour = z.enum(['red', 'green']);
const conform = conformTo(
  z.object({
    status: assuming(colour, 'red'),
    reason: colour.nullable(),
    flags: z.array(colour),
    lines: z.array(z.object({ count: assuming(z.int(), 1) })),
  }),
);

it('returns the same object when it already fits, whatever else it holds', () => {
  const record = {
    status: 'green',
    reason: null,
    flags: ['red'],
    lines: [{ count: 0 }],
    extra: 1,
  };
  expect(conform(record)).toBe(record);
});

it('replaces choices that it does not know', () => {
  expect(
    conform({
      status: 'blue',
      reason: 'blue',
      flags: ['blue', 'red'],
      lines: [],
    }),
  ).toEqual({ status: 'red', reason: null, flags: ['red'], lines: [] });
});

it('fills in fields that are missing', () => {
  expect(conform({ lines: [{}] })).toEqual({
    status: 'red',
    reason: null,
    flags: [],
    lines: [{ count: 1 }],
  });
});

/** The paths of the choices that would reach a screen as an unknown value. */
function unguardedChoices(schema, path) {
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodArray) {
    return unguardedChoices(schema.unwrap(), path);
  }
  return Object.entries(schema.shape ?? {}).flatMap(([name, field]) => {
    if (!(field instanceof z.ZodEnum)) {
      return unguardedChoices(field, `${path}.${name}`);
    }
    const fitted = conformTo(schema)({ [name]: 'added_later' });
    return fitted[name] === 'added_later' ? `${path}.${name}` : [];
  });
}

it("assumes a value for every synced choice but a notification's kind, whose stored words are shown", () => {
  const schemas = {
    ...SYNCED_SCHEMAS,
    agency: agencySchema,
    profile: profileSchema,
  };
  expect(
    Object.entries(schemas).flatMap(([name, schema]) =>
      unguardedChoices(schema, name),
    ),
  ).toEqual(['notifications.kind']);
});
