import { LIMITS } from '@callmark/contract';
import { ExternalDirectoryPath } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import type { TemporaryFile } from '../files';
import type { PhotoSource, Picked, Pickers } from '../pickers';
import { adopt } from './files';
import { pickFailure } from './logic/outcomes';
import { removeIfThere } from './remove-if-there';
import { systemSheets } from './system-sheets';

const PHOTO = {
  mediaType: 'photo',
  compressImageMaxWidth: LIMITS.photoEdgePx,
  compressImageMaxHeight: LIMITS.photoEdgePx,
  compressImageQuality: LIMITS.photoQuality,
} as const;

async function pickPhoto(source: PhotoSource): Promise<TemporaryFile> {
  const { path } = await (source === 'camera'
    ? ImagePicker.openCamera(PHOTO)
    : ImagePicker.openPicker(PHOTO));
  const file = await adopt(path, 'image/jpeg');
  if (Platform.OS === 'android') {
    // The library leaves full-size originals behind, and its own cleaning misses the camera's.
    await Promise.allSettled([
      ImagePicker.clean(),
      removeIfThere(`${ExternalDirectoryPath}/Pictures`),
    ]);
  }
  return file;
}

async function pickPdf(): Promise<TemporaryFile> {
  const [{ uri, name, type, hasRequestedType }] = await pick({
    type: types.pdf,
  });
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const file = await adopt(
    copy.localUri,
    hasRequestedType ? 'application/pdf' : (type ?? 'application/octet-stream'),
  );
  return { ...file, originalName: name ?? undefined };
}

async function outcomeOf(picking: Promise<TemporaryFile>): Promise<Picked> {
  try {
    return { outcome: 'picked', file: await systemSheets.track(picking) };
  } catch (rejection) {
    return { outcome: pickFailure(rejection) };
  }
}

export const pickers: Pickers = {
  photo: source => outcomeOf(pickPhoto(source)),
  pdf: () => outcomeOf(pickPdf()),
};
