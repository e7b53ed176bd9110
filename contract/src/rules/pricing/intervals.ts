import { toMs } from '../agency-time';
import type { ShiftTimes } from '../shifts';

/** From `start` up to `end`, in milliseconds since the epoch. */
export interface Interval {
  start: number;
  end: number;
}

export function intervalOf({ callTime, endTime }: ShiftTimes): Interval {
  return { start: toMs(callTime), end: toMs(endTime) };
}

/** How long both last together, which is 0 for two that only touch. */
export function sharedMs(a: Interval, b: Interval): number {
  return Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start));
}

/** The part of an interval that lies within the bounds. With none, it is empty and at their nearer edge. */
export function clampInterval(interval: Interval, bounds: Interval): Interval {
  const clamp = (ms: number): number =>
    Math.min(Math.max(ms, bounds.start), bounds.end);
  return { start: clamp(interval.start), end: clamp(interval.end) };
}

/** The shortest interval that holds both. */
export function enclosing(a: Interval, b: Interval): Interval {
  return { start: Math.min(a.start, b.start), end: Math.max(a.end, b.end) };
}
