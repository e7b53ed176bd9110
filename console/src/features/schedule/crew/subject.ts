import type { Day } from '@callmark/contract';

/** The event or the shift whose people a page shows. */
export interface Subject {
  kind: 'event' | 'shift';
  id: string;
  name: string;
  /** An event's days, to filter by. */
  days?: Day[];
}

export function idOf({
  kind,
  id,
}: Subject): { eventId: string } | { shiftId: string } {
  return kind === 'event' ? { eventId: id } : { shiftId: id };
}
