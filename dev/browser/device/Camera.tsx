import { useImperativeHandle } from 'react';
import type { CameraProps } from '../../../src/device/camera';
import { SELFIE, STAFF_ENTRANCE } from '../../pictures/scenes';
import { photograph, svgUri } from './photos';

const SCENES = { front: svgUri(SELFIE), back: svgUri(STAFF_ENTRANCE) };

export function Camera({
  ref,
  facing,
  onReady,
  onError,
}: CameraProps): React.JSX.Element {
  const scene = SCENES[facing];
  useImperativeHandle(ref, () => ({ capture: () => photograph(scene) }), [
    scene,
  ]);
  return (
    <img
      className="viewfinder"
      alt=""
      src={scene}
      onLoad={() => onReady()}
      onError={() => onError()}
    />
  );
}
