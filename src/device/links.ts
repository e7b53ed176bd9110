import type { Point } from '@callmark/contract';

/** An answer of false means that nothing on the phone could take it. */
export interface Links {
  open: (url: string) => Promise<boolean>;
  /** Opens the phone's maps app with a route to the place. */
  directions: (place: Point) => Promise<boolean>;
  /** Opens the system's share sheet. */
  share: (text: string) => Promise<boolean>;
  copy: (text: string) => void;
}
