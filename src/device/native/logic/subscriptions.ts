import type { Subscribe } from '../../subscription';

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

/** Buffers the latest value while there is no listener, and gives it to the first one. */
export function createRelay<Value>(): {
  send: (value: Value) => void;
  subscribe: Subscribe<Value>;
} {
  const listeners = new Set<(value: Value) => void>();
  let buffered: Value | null = null;

  function send(value: Value): void {
    buffered = listeners.size === 0 ? value : null;
    listeners.forEach(listener => listener(value));
  }

  return {
    send,
    subscribe(listener) {
      listeners.add(listener);
      if (buffered !== null) {
        send(buffered);
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
