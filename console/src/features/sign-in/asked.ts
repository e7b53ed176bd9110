import type { Cause, RefusalBody } from '@callmark/contract';
import { useState } from 'react';
import { refusalOf } from '../../api';

/** The last refusal with this cause. It outlives later attempts, so that the field it asked for stays. */
export function useAsked(
  cause: Cause,
  failure: unknown,
): RefusalBody | undefined {
  const [asked, setAsked] = useState<RefusalBody>();
  const refusal = refusalOf(failure);
  if (refusal?.cause === cause && refusal !== asked) {
    setAsked(refusal);
  }
  return asked;
}
