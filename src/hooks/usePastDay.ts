import { type Day, pastDayFault } from '@callmark/contract';
import type * as z from 'zod';
import { useServices } from './useServices';
import { useSignedIn } from './useSignedIn';

/** A check for a schema's date field, which refuses a day that has yet to come at the agency. */
export function usePastDay(): (
  day: Day | null,
  context: z.RefinementCtx,
) => void {
  const { clock } = useServices();
  const { timezone } = useSignedIn().agency;
  return (day, context) => {
    const fault = pastDayFault(day, timezone, clock.now());
    if (fault) {
      context.addIssue(fault);
    }
  };
}
