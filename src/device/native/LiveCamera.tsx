import { LIMITS } from '@callmark/contract';
import { useImperativeHandle, useRef, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import type { Image } from 'react-native-nitro-image';
import {
  Camera,
  type CameraPhotoOutput,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraProps } from '../camera';
import type { TemporaryFile } from '../files';
import { adopt, inMemory } from './files';
import { isInBackground, lifecycle } from './lifecycle';
import { photoSize } from './logic/photo-size';
import { unmirrored } from './logic/unmirrored';

const QUALITY_PERCENT = Math.round(LIMITS.photoQuality * 100);

async function fileOf(image: Image): Promise<TemporaryFile> {
  try {
    const path = await image.saveToTemporaryFileAsync('jpg', QUALITY_PERCENT);
    return await adopt(path, 'image/jpeg');
  } catch {
    const encoded = await image.toEncodedImageDataAsync('jpg', QUALITY_PERCENT);
    return inMemory(encoded.buffer, 'image/jpeg');
  }
}

async function capture(output: CameraPhotoOutput): Promise<TemporaryFile> {
  const image = await unmirrored(await output.capturePhoto({}, {}));
  try {
    const { width, height } = photoSize(image);
    const resized = await image.resizeAsync(width, height);
    return await fileOf(resized).finally(() => resized.dispose());
  } finally {
    image.dispose();
  }
}

export function LiveCamera({
  ref,
  facing,
  onReady,
  onError,
}: CameraProps): React.JSX.Element {
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });
  const inBackground = useSyncExternalStore(lifecycle.onChange, isInBackground);
  const running = useRef(false);

  useImperativeHandle(ref, () => ({ capture: () => capture(output) }), [
    output,
  ]);

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={facing}
      outputs={[output]}
      isActive={!inBackground}
      mirrorMode="auto"
      // Android's default surface cannot be layered or clipped to a shape.
      implementationMode="compatible"
      onStarted={() => {
        running.current = true;
        onReady();
      }}
      onStopped={() => {
        running.current = false;
      }}
      // Switching between front and rear reconfigures a running session without starting it again.
      onConfigured={() => {
        if (running.current) {
          onReady();
        }
      }}
      onError={() => onError()}
    />
  );
}
