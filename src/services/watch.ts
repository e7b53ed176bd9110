import type { AppStore, RootState } from '../redux/store/store';

/** Calls back whenever a selected value changes. Answers with the way to stop. */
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
