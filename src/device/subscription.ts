/** Adds a listener, and answers with the way to remove it. */
export type Subscribe<Value> = (listener: (value: Value) => void) => () => void;
