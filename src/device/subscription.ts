/** Adds a listener, and returns a function that removes it. */
export type Subscribe<Value> = (listener: (value: Value) => void) => () => void;
