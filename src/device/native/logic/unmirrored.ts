import type { Image } from 'react-native-nitro-image';
import type { Photo } from 'react-native-vision-camera';

/** The front camera mirrors its viewfinder, and with it the photo. */
export async function unmirrored(photo: Photo): Promise<Image> {
  const { isMirrored } = photo;
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  return isMirrored
    ? image.mirrorHorizontallyAsync().finally(() => image.dispose())
    : image;
}
