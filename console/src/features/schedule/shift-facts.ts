import type { Day, Fill, Shift } from '@callmark/contract';
import type { QueryMeta } from '../../api';
import type { AgencyFormat } from '../../lib/format';

/** All that a shift's fill depends on, so that check-ins refetch no schedule. */
export const FILLED_BY: QueryMeta = {
  dependsOn: ['account', 'events', 'shifts', 'applications'],
};

/** Neither ended nor cancelled. */
export function isAhead({ status }: Pick<Shift, 'status'>): boolean {
  return status === 'open' || status === 'full';
}

export function fillOf({ status, spots, filled, callTime }: Shift): Fill {
  const isOpen = status === 'open';
  return {
    shifts: 1,
    status,
    spots,
    filled,
    toFill: isOpen ? spots - filled : 0,
    neededBy: isOpen ? callTime : null,
  };
}

/** Mon 14 Jun, 18:00–23:00 */
export function whenOf(
  { callTime, endTime }: Pick<Shift, 'callTime' | 'endTime'>,
  format: AgencyFormat,
): string {
  return `${format.date(callTime)}, ${format.times(callTime, endTime)}`;
}

/** Of an event's days, the first from this one on, or else its last. */
export function nearestDay(days: readonly Day[], from: Day): Day {
  return days.find(day => day >= from) ?? days.at(-1) ?? from;
}
