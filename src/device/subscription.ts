/** Adds a listener, and returns a function that removes it. */
export type Subscribe<Value> = (listener: (value: Value) => void) => () => void;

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
