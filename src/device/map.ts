import type { Point } from '@callmark/contract';

/** A view-only map that fills its parent and frames all that it is given. */
export interface VenueMapProps {
  venue: Point;
  radiusM: number;
  you?: Point;
  dark: boolean;
  /** Points at the top and bottom that other things cover. */
  covered?: { top: number; bottom: number };
}
