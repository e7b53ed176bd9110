import type * as z from 'zod';
import { useFilters } from '../../../lib/filters';
import { runFilters } from '../filters';
import type { Period } from '../period/periods';
import { useUsualPeriod } from '../period/usual-period';

export type RunFilters = z.output<typeof runFilters>;

export interface Reach {
  period: Period;
  includeEarlier: boolean;
  /** The same, as a preview takes it. */
  query: Period & { includeEarlier: string };
  isKnown: boolean;
}

/** What the next run covers: what the address says, or else the usual period and all that is ready from before it. */
export function reachOf(
  { from, to, earlier: includeEarlier = true }: RunFilters,
  usual: Pick<Reach, 'period' | 'isKnown'>,
): Reach {
  const chosen = from &&
    to &&
    from <= to && { periodStart: from, periodEnd: to };
  const period = chosen || usual.period;
  return {
    period,
    includeEarlier,
    query: { ...period, includeEarlier: String(includeEarlier) },
    isKnown: Boolean(chosen) || usual.isKnown,
  };
}

export function useReach(): Reach {
  const [filters] = useFilters(runFilters);
  return reachOf(filters, useUsualPeriod());
}
