import type { TemporaryFile } from './files';

export type Picked =
  | { outcome: 'picked'; file: TemporaryFile }
  | { outcome: 'cancelled' | 'denied' | 'unreadable' | 'no_room' };

export type PhotoSource = 'camera' | 'library';

export interface Pickers {
  /** A JPEG within the photo limits. */
  photo: (source: PhotoSource) => Promise<Picked>;
  /** Some providers ignore the filter, so the caller checks type and size. */
  pdf: () => Promise<Picked>;
}
