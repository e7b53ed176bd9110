import {
  hoursBetween,
  MINUTE_MS,
  msIn,
  type PlannedShift,
} from '@callmark/contract';

const WORTH_A_LOOK_MS = 30 * MINUTE_MS;

export function plannedHoursOf(shift: PlannedShift): string {
  return hoursBetween(shift.callTime, shift.endTime, shift.breakMin);
}

/** Negative for fewer hours than were planned. */
export function msOverPlan(shift: PlannedShift, hours: string): number {
  return msIn(hours) - msIn(plannedHoursOf(shift));
}

export function isFarFromPlan(overMs: number): boolean {
  return Math.abs(overMs) > WORTH_A_LOOK_MS;
}
