import { useRef, useState } from 'react';
import type { CameraHandle, CameraProps, Facing } from '../../device/camera';
import type { KeptFile } from '../../device/files';
import { useDevice } from '../../hooks/useDevice';

export interface Viewfinder {
  camera: CameraProps;
  status: 'off' | 'starting' | 'ready' | 'broken';
  photo: KeptFile | null;
  /** The photo already taken, or a new one. Null while the camera is off. */
  shoot: () => Promise<KeptFile | null>;
  /** Turns the camera on, dropping any photo. */
  start: () => void;
  stop: () => void;
  flip: () => void;
}

export function useViewfinder(onAtFirst: boolean): Viewfinder {
  const { files } = useDevice();
  const ref = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<Facing>('front');
  const [photo, setPhoto] = useState<KeptFile | null>(null);
  const [status, setStatus] = useState<Viewfinder['status']>(
    onAtFirst ? 'starting' : 'off',
  );

  function reset(to: Viewfinder['status']): void {
    setPhoto(null);
    setStatus(to);
  }

  return {
    status,
    photo,
    camera: {
      ref,
      facing,
      onReady: () => setStatus('ready'),
      onError: () => setStatus('broken'),
    },
    async shoot() {
      if (photo || !ref.current) {
        return photo;
      }
      const taken = await files.keep(await ref.current.capture());
      setPhoto(taken);
      return taken;
    },
    start: () => reset('starting'),
    stop: () => reset('off'),
    flip() {
      setFacing(facing === 'front' ? 'back' : 'front');
      reset('starting');
    },
  };
}
