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

  parse(): Value {
    return JSON.parse(this.text) as Value;
  }
}

export function toJson(value: unknown): string {
  return value instanceof JsonText ? value.text : JSON.stringify(value);
}
