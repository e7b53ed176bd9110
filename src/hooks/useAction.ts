import { useRef, useState } from 'react';
import { isExpected } from '../services/api/errors';
import { useDevice } from './useDevice';
import { useWording } from './useWording';

export interface Action<Args extends unknown[] = []> {
  /** Never rejects, and ignores a second tap while the first is under way. */
  run: (...args: Args) => Promise<void>;
  busy: boolean;
  /** Why the last run failed, as a sentence. */
  error: string | undefined;
  reset: () => void;
}

/** `situation` sums up the facts on which a failure could rest. Once it changes, the error is out of date and goes. */
export function useAction<Args extends unknown[]>(
  act: (...args: Args) => Promise<unknown>,
  situation?: string,
): Action<Args> {
  const { crashReports } = useDevice();
  const wording = useWording();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  const [shown, setShown] = useState({ error, situation });
  if (error !== shown.error) {
    setShown({ error, situation });
  } else if (error && situation !== shown.situation) {
    setError(undefined);
  }

  async function run(...args: Args): Promise<void> {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setError(undefined);
    try {
      await act(...args);
    } catch (thrown) {
      if (!isExpected(thrown)) {
        crashReports.report(thrown);
      }
      setError(wording.failure(thrown));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, error, reset: () => setError(undefined) };
}

/** For two actions that show their errors in one place, so that it is always the later one's. */
export function insteadOf(other: Action, action: Action): Action['run'] {
  return () => {
    other.reset();
    return action.run();
  };
}
