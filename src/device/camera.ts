import type { Ref } from 'react';
import type { TemporaryFile } from './files';

export type Facing = 'front' | 'back';

export interface CameraHandle {
  /** An upright, unmirrored JPEG within the photo limits. */
  capture: () => Promise<TemporaryFile>;
}

/** A live preview that fills its parent. Mount it only with the camera permission. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  facing: Facing;
  /** `capture` works from now on. Called again after `facing` changes. */
  onReady: () => void;
  /** There is no such camera, or it stopped. */
  onError: () => void;
}
