import { api, call } from '../api';

const KEY = 'callmark-mark';

/**
 * Shows the server the mark that this browser kept, and keeps a new one. A machine that was rolled
 * back whole has no other way to learn that it lost payments, and must stop pay runs when it does.
 */
export async function renewKeptMark(): Promise<void> {
  const since = localStorage.getItem(KEY) ?? undefined;
  const { asOf } = await call(api.getChanges, { query: { since } });
  localStorage.setItem(KEY, asOf);
}
