import * as contract from '@callmark/contract';
import * as z from 'zod';
import { describeField } from './fields';

type JsonSchema = z.core.JSONSchema.BaseSchema;

/** What a caller may send, or what the server answers. */
type Direction = 'input' | 'output';

export interface Components {
  /** Makes the schema a component, by the contract's name for it or else by `name`. */
  refer: (schema: z.ZodType, name: string) => { $ref: string };
  all: () => Record<string, JsonSchema>;
}

export function capitalised(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** The contract's `newShiftSchema` is the component `NewShift`. */
const NAMES = new Map<unknown, string>(
  Object.entries(contract)
    .filter(([, exported]) => exported instanceof z.ZodType)
    .map(([name, schema]) => [
      schema,
      capitalised(name.replace(/Schema$/, '')),
    ]),
);

function nameOf(schema: z.core.$ZodType): string | undefined {
  return schema instanceof z.ZodObject && schema.shape.next
    ? `${NAMES.get(schema.shape.items.element)}Page`
    : NAMES.get(schema);
}

function uri(name: string): string {
  return `#/components/schemas/${name}`;
}

function tidy({ jsonSchema }: { jsonSchema: JsonSchema }): void {
  if (jsonSchema.format) {
    delete jsonSchema.pattern;
  }
  // A later release may add fields.
  if (jsonSchema.additionalProperties === false) {
    delete jsonSchema.additionalProperties;
  }
  for (const bound of ['minimum', 'maximum'] as const) {
    if (Math.abs(jsonSchema[bound] ?? 0) === Number.MAX_SAFE_INTEGER) {
      delete jsonSchema[bound];
    }
  }
}

function described(schema: JsonSchema, owner: string): JsonSchema {
  const properties =
    schema.properties &&
    Object.fromEntries(
      Object.entries(schema.properties).map(([field, property]) => [
        field,
        { ...(property as JsonSchema), ...describeField(owner, field) },
      ]),
    );
  return { ...schema, $id: undefined, $schema: undefined, properties };
}

export function parametersOf(
  place: 'path' | 'query',
  schema: z.ZodObject = z.object(),
): { name: string; in: string; required: boolean; schema: unknown }[] {
  const { properties = {}, required = [] } = z.toJSONSchema(schema, {
    io: 'input',
    override: tidy,
  });
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    // A query holds only text, so a flag shows by what the contract makes of it.
    schema:
      schema.shape[name].safeParse('true').data === true
        ? { type: 'boolean' }
        : property,
  }));
}

export function createComponents(io: Direction): Components {
  const registry = z.registry<{ id: string }>();
  const taken = new Set<string>();

  function add(schema: z.core.$ZodType, id = nameOf(schema)): void {
    if (id && !taken.has(id)) {
      taken.add(id);
      registry.add(schema, { id });
    }
  }

  return {
    refer(schema, name) {
      const id = nameOf(schema) ?? capitalised(name);
      add(schema, id);
      // Converting visits each part, so that the named ones become components too.
      z.toJSONSchema(schema, { io, override: part => add(part.zodSchema) });
      return { $ref: uri(id) };
    },

    all() {
      const { schemas } = z.toJSONSchema(registry, { io, uri, override: tidy });
      return Object.fromEntries(
        Object.entries(schemas).map(([name, schema]) => [
          name,
          described(schema, name),
        ]),
      );
    },
  };
}
