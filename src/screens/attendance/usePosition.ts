import { MINUTE_MS } from '@callmark/contract';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Located } from '../../device/location';
import { useServices } from '../../hooks/useServices';

const FIX_TIMEOUT_MS = 15_000;
const FRESH_FOR_MS = MINUTE_MS;

interface Attempt {
  answer: Promise<Located>;
  staleAt: number;
}

export interface Position {
  /** Null while the phone is looking. */
  located: Located | null;
  locate: () => Promise<Located>;
  /** The position being fetched or shown. It fetches a new one if that is too old. */
  fresh: () => Promise<Located>;
}

export function usePosition(allowed: boolean): Position {
  const { device, clock } = useServices();
  const [located, setLocated] = useState<Located | null>(null);
  const latest = useRef<Attempt>(null);

  const locate = useCallback(() => {
    const askedAt = clock.now();
    const attempt: Attempt = {
      staleAt: Infinity,
      answer: device.location.locate(FIX_TIMEOUT_MS).then(found => {
        // If the app was suspended meanwhile, the position is from after it resumed.
        const late = clock.now() - askedAt > FRESH_FOR_MS;
        const answer: Located = late ? { outcome: 'no_fix' } : found;
        if (answer.outcome === 'fixed') {
          attempt.staleAt = clock.now() + FRESH_FOR_MS;
        } else if (answer.outcome === 'off') {
          // Quick settings can switch it on without the app hearing.
          attempt.staleAt = 0;
        }
        if (latest.current === attempt) {
          setLocated(answer);
        }
        return answer;
      }),
    };
    latest.current = attempt;
    setLocated(null);
    return attempt.answer;
  }, [device, clock]);

  useEffect(() => {
    if (allowed) {
      void locate();
    }
  }, [allowed, locate]);

  const needsSettings =
    located?.outcome === 'off' || located?.outcome === 'denied';
  useEffect(() => {
    if (!allowed || !needsSettings) {
      return undefined;
    }
    // Declining Android's own location dialog is a return too, and must not bring it straight back.
    let hasLeft = false;
    return device.lifecycle.onChange(phase => {
      if (phase === 'background') {
        hasLeft = true;
      } else if (hasLeft) {
        void locate();
      }
    });
  }, [allowed, needsSettings, device, locate]);

  return {
    located,
    locate,
    fresh: () =>
      latest.current && clock.now() < latest.current.staleAt
        ? latest.current.answer
        : locate(),
  };
}
