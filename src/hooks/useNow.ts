import {
  startTransition,
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import type { Lifecycle } from '../device/network';
import type { RootState } from '../redux/store/store';
import { useServices } from './useServices';

const TICK_MS = 10_000;

const ticks = new Set<() => void>();
let stopTicking: () => void;

/** One timer and one listener for all, so that a list's rows wake the phone once between them. */
function onTick(lifecycle: Lifecycle, tick: () => void): () => void {
  if (ticks.add(tick).size === 1) {
    const tickAll = (): void => ticks.forEach(each => each());
    const timer = setInterval(tickAll, TICK_MS);
    const unsubscribe = lifecycle.onChange(tickAll);
    stopTicking = () => {
      clearInterval(timer);
      unsubscribe();
    };
  }
  return () => {
    ticks.delete(tick);
    if (ticks.size === 0) {
      stopTicking();
    }
  };
}

/** The time, for what a screen shows. An act reads the clock itself. */
export function useNow(): number {
  const { lifecycle } = useServices().device;
  const [now, setNow] = useState(Date.now);
  // A tick draws much again, hidden tabs included, so it gives way to taps.
  useEffect(
    () => onTick(lifecycle, () => startTransition(() => setNow(Date.now()))),
    [lifecycle],
  );
  return now;
}

/** Callers in the same second give a selector the same argument, and so share its result. */
function thisSecond(): number {
  return Math.floor(Date.now() / 1000) * 1000;
}

/** For a row: it is drawn again when the answer changes, not on every tick. `select` must make no new object. */
export function useSelectorNow<Value>(
  select: (state: RootState, now: number) => Value,
): Value {
  const { store, device } = useServices();
  const subscribe = useCallback(
    (check: () => void) => {
      const stops = [store.subscribe(check), onTick(device.lifecycle, check)];
      return () => stops.forEach(stop => stop());
    },
    [store, device],
  );
  return useSyncExternalStore(subscribe, () =>
    select(store.getState(), thisSecond()),
  );
}
