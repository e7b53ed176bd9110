import type { AppStore, RootState } from '../redux/store/store';

/** Calls back whenever a selected value changes. Returns a function that stops it. */
export function watch<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  onChange: (value: Value) => void,
): () => void {
  let last = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== last) {
      last = value;
      onChange(value);
    }
  });
}
