import type { Cause } from '../refusals';
import type { AvailabilitySlot } from '../schemas/availability';
import { addDays, clockOf, dayOf, weekdayOf } from './agency-time';
import type { ShiftTimes } from './shifts';

export type WeeklySpan = Pick<AvailabilitySlot, 'weekday' | 'start' | 'end'>;

/** Slots may touch. `HH:mm` strings sort as the times do. */
export function whyNotAddSlot(
  slot: WeeklySpan,
  others: readonly WeeklySpan[],
): Cause | null {
  const clash = others.some(
    other =>
      other.weekday === slot.weekday &&
      slot.start < other.end &&
      other.start < slot.end,
  );
  return clash ? 'slot_overlap' : null;
}

/** Friday 22:00–04:00 becomes Friday 22:00–24:00 and Saturday 00:00–04:00. */
export function splitAtMidnight(slot: WeeklySpan): WeeklySpan[] {
  return [
    { weekday: slot.weekday, start: slot.start, end: '24:00' },
    { weekday: (slot.weekday + 1) % 7, start: '00:00', end: slot.end },
  ].filter(part => part.start < part.end);
}

function isCovered(span: WeeklySpan, slots: readonly WeeklySpan[]): boolean {
  const reached = slots
    .filter(slot => slot.weekday === span.weekday)
    .sort((a, b) => (a.start < b.start ? -1 : 1))
    .reduce(
      (until, slot) =>
        slot.start <= until && slot.end > until ? slot.end : until,
      span.start,
    );
  return reached >= span.end;
}

/** False for someone who has set no availability. */
export function isOutsideAvailability(
  shift: ShiftTimes,
  slots: readonly WeeklySpan[],
  zone: string,
): boolean {
  if (slots.length === 0) {
    return false;
  }
  const first = dayOf(shift.callTime, zone);
  const last = dayOf(shift.endTime, zone);
  for (let day = first; day <= last; day = addDays(day, 1)) {
    const span = {
      weekday: weekdayOf(day),
      start: day === first ? clockOf(shift.callTime, zone) : '00:00',
      end: day === last ? clockOf(shift.endTime, zone) : '24:00',
    };
    if (!isCovered(span, slots)) {
      return true;
    }
  }
  return false;
}
