import { useEffect, useState } from 'react';
import { useDevice } from './useDevice';

const TICK_MS = 10_000;

/** The time, for what a screen shows. An act reads the clock itself. */
export function useNow(): number {
  const { lifecycle } = useDevice();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const unsubscribe = lifecycle.onChange(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [lifecycle]);
  return now;
}
