import { startTransition, useEffect, useMemo, useState } from 'react';
import { inTurns, type Steps } from '../utils/steps';

/**
 * Like `useMemo`, for a calculation that may be long. A short one is done in the
 * render. A long one goes on between taps, and the last result stands meanwhile.
 */
export function useInSteps<Result extends object>(
  calculate: () => Steps<Result>,
): Result | undefined {
  const [atOnce, takeTurn] = useMemo(() => {
    const turn = inTurns(calculate());
    return [turn(), turn];
  }, [calculate]);
  const [last, setLast] = useState(atOnce);
  if (atOnce && atOnce !== last) {
    setLast(atOnce);
  }

  useEffect(() => {
    let timer = atOnce ? undefined : setTimeout(goOn);
    function goOn(): void {
      const result = takeTurn();
      if (result) {
        startTransition(() => setLast(result));
      } else {
        timer = setTimeout(goOn);
      }
    }
    return () => clearTimeout(timer);
  }, [atOnce, takeTurn]);

  return atOnce ?? last;
}
