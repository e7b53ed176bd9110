import { distanceM, type Point } from '@callmark/contract';
import type { VenueMapProps } from '../../device/map';

/** Room for the pin's head, and for the dot that is the person. */
const MARGIN = 20;
const PIN_HEIGHT = 36;

export interface Size {
  width: number;
  height: number;
}

export interface Spot {
  x: number;
  y: number;
}

interface PlanLayout {
  pin: Spot;
  ringRadius: number;
  person: Spot | undefined;
}

/** Metres right and down from the venue, with north up. */
function offsetOf(you: Point, venue: Point): Spot {
  const east = ((you.lng - venue.lng + 540) % 360) - 180;
  const angle = Math.atan2(
    venue.lat - you.lat,
    east * Math.cos((venue.lat * Math.PI) / 180),
  );
  const distance = distanceM(venue, you);
  return { x: distance * Math.cos(angle), y: distance * Math.sin(angle) };
}

/** Fits the ring and the person, at one scale, into the part of the plan that is not covered. */
export function layOutPlan(
  { venue, radiusM, you, covered }: Omit<VenueMapProps, 'dark'>,
  { width, height }: Size,
): PlanLayout {
  const offset = offsetOf(you ?? venue, venue);
  const left = Math.min(-radiusM, offset.x);
  const right = Math.max(radiusM, offset.x);
  const top = Math.min(-radiusM, offset.y);
  const bottom = Math.max(radiusM, offset.y);

  const pinOnTop = offset.y > radiusM;
  const ceiling = (covered?.top ?? 0) + (pinOnTop ? PIN_HEIGHT : MARGIN);
  const floor = height - (covered?.bottom ?? 0) - MARGIN;
  const scale = Math.max(
    0,
    Math.min(
      (width - 2 * MARGIN) / (right - left),
      (floor - ceiling) / (bottom - top),
    ),
  );
  const pin = {
    x: (width - (left + right) * scale) / 2,
    y: (ceiling + floor - (top + bottom) * scale) / 2,
  };
  return {
    pin,
    ringRadius: radiusM * scale,
    person: you && { x: pin.x + offset.x * scale, y: pin.y + offset.y * scale },
  };
}
