import { useInterval } from '@mantine/hooks';
import { useState } from 'react';

/** The time, renewed at this interval, for what changes with no write: who is late, say. */
export function useNow(everyMs = 10_000): number {
  const [now, setNow] = useState(Date.now);
  useInterval(() => setNow(Date.now()), everyMs, { autoInvoke: true });
  return now;
}
