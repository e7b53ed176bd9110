import { readFile } from 'node:fs/promises';
import { LIMITS } from '@callmark/contract';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { Refusal } from '../http/refusal';
import { withoutMetadata } from './jpeg-segments';

const MOST_PIXELS = 64_000_000;
/** A progressive picture cannot be decoded in strips, so all of it is in memory at once. */
const MOST_PROGRESSIVE_PIXELS = 16_000_000;

// No picture is read twice, so libvips's cache would only hold memory and open files.
sharp.cache(false);

function refuseUnreadable(): never {
  throw new Refusal('image_unreadable');
}

/** What the app sends. */
function isFinishedPhoto(image: Metadata): boolean {
  return (
    image.format === 'jpeg' &&
    image.space !== 'cmyk' &&
    (image.orientation ?? 1) === 1 &&
    Math.max(image.width, image.height) <= LIMITS.photoEdgePx
  );
}

function encodeAfresh(image: Sharp): Promise<Buffer> {
  return image
    .resize(LIMITS.photoEdgePx, LIMITS.photoEdgePx, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: Math.round(LIMITS.photoQuality * 100), force: false })
    .toBuffer()
    .catch(refuseUnreadable);
}

/** The picture upright, within the photo limits and without metadata. A PNG stays a PNG. */
export async function cleanImage(path: string): Promise<Buffer> {
  const image = sharp(path, {
    autoOrient: true,
    // Some phones' cameras write JPEGs that decode well, but with a warning.
    failOn: 'error',
    limitInputPixels: false,
  });
  const header = await image.metadata().catch(refuseUnreadable);
  const most = header.isProgressive ? MOST_PROGRESSIVE_PIXELS : MOST_PIXELS;
  if (header.width * header.height > most) {
    throw new Refusal('image_too_large');
  }
  const stripped = isFinishedPhoto(header)
    ? withoutMetadata(await readFile(path))
    : null;
  return stripped ?? encodeAfresh(image);
}
