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

/** Holds the latest value sent while nobody listens, for the first who does. */
export function createRelay(): {
  send: (value: string) => void;
  subscribe: Subscribe<string>;
} {
  const listeners = new Set<(value: string) => void>();
  let held: string | null = null;

  function send(value: string): void {
    held = listeners.size === 0 ? value : null;
    listeners.forEach(listener => listener(value));
  }

  return {
    send,
    subscribe(listener) {
      listeners.add(listener);
      if (held !== null) {
        send(held);
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
