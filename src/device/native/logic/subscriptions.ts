/** Passes on only the values that differ from the one before. */
export function onlyChanges<Value>(
  listener: (value: Value) => void,
  initial?: Value,
): (value: Value) => void {
  let last = initial;
  return value => {
    if (value !== last) {
      last = value;
      listener(value);
    }
  };
}
