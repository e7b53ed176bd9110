export type WithJsonText<Whole> = {
  [Key in keyof Whole]: Whole[Key] | JsonText<Whole[Key]>;
};

/** A value that is already JSON, and is sent without being parsed. */
export class JsonText<Value> {
  constructor(readonly text: string) {}

  static of<Value>(value: Value): JsonText<Value> {
    return new JsonText(JSON.stringify(value));
  }

  /** Joins members, each of which may be JSON already. */
  static object<Whole extends object>(
    members: WithJsonText<Whole>,
  ): JsonText<Whole> {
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
