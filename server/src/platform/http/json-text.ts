import { mapInSlices } from '../slices';

/** A value that is already JSON, and is sent without being parsed. */
export class JsonText<Value> {
  constructor(readonly text: string) {}

  /** Joins members, each of which may be JSON already. */
  static object<Whole>(members: {
    [Key in keyof Whole]: Whole[Key] | JsonText<Whole[Key]>;
  }): JsonText<Whole> {
    const pairs = Object.entries(members).map(
      ([key, value]) => `"${key}":${toJson(value)}`,
    );
    return new JsonText(`{${pairs.join(',')}}`);
  }

  /** For a list so long that writing it at one go would hold up other requests. */
  static async list<Item>(items: Iterable<Item>): Promise<JsonText<Item[]>> {
    const texts = await mapInSlices(items, toJson);
    return new JsonText(`[${texts.join(',')}]`);
  }

  parse(): Value {
    return JSON.parse(this.text) as Value;
  }
}

export function toJson(value: unknown): string {
  return value instanceof JsonText ? value.text : JSON.stringify(value);
}
