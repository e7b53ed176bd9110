import { writeFile } from 'node:fs/promises';
import { type FileType, LIMITS } from '@callmark/contract';
import sharp, { type Metadata } from 'sharp';
import { Refusal } from '../../platform/refusal';
import { limitEncoding } from './concurrency';
import { withoutMetadata } from './jpeg-segments';
import { withoutText } from './png-chunks';
import type { IncomingFile } from './receive';

const MAX_EDGE_PX = 16_384;
/** A baseline JPEG shrinks as it is decoded. Other pictures are decoded at full size. */
const MAX_PIXELS = { baselineJpeg: 64_000_000, other: 16_000_000 };
/** No photo at the app's size and quality is this large, not even one of random noise. */
const MAX_FINISHED_BYTES = 2_000_000;
const THUMBNAIL_PX = 192;

// Few pictures are read twice, so libvips's cache would only hold memory and open files.
sharp.cache(false);

function refuseUnreadable(): never {
  throw new Refusal('image_unreadable');
}

function isTooLarge({
  format,
  isProgressive,
  width,
  height,
}: Metadata): boolean {
  const kind = format === 'jpeg' && !isProgressive ? 'baselineJpeg' : 'other';
  return (
    width * height > MAX_PIXELS[kind] || Math.max(width, height) > MAX_EDGE_PX
  );
}

/** What the app sends. */
function isFinishedPhoto(image: Metadata, size: number): boolean {
  return (
    image.format === 'jpeg' &&
    image.space !== 'cmyk' &&
    (image.orientation ?? 1) === 1 &&
    Math.max(image.width, image.height) <= LIMITS.photoEdgePx &&
    size <= MAX_FINISHED_BYTES
  );
}

/** Rewrites the picture without metadata, and gives its new size. Null when it needs `encodeAfresh` too. */
export async function stripImage(
  { path }: IncomingFile,
  type: FileType,
  sent: Buffer,
): Promise<number | null> {
  const bytes = type === 'image/png' ? withoutText(sent) : sent;
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  if (isTooLarge(header)) {
    throw new Refusal('image_too_large');
  }
  const finished = isFinishedPhoto(header, bytes.length)
    ? withoutMetadata(bytes)
    : null;
  const stripped = finished ?? bytes;
  if (stripped.length < sent.length) {
    await writeFile(path, stripped);
  }
  return finished?.length ?? null;
}

/**
 * Rewrites the picture upright, within the photo limits and without metadata,
 * and gives its new size. A PNG stays a PNG.
 */
export function encodeAfresh({ path }: IncomingFile): Promise<number> {
  return limitEncoding(async () => {
    // Some phones' cameras write JPEGs that decode well, but with a warning.
    const encoded = await sharp(path, { autoOrient: true, failOn: 'error' })
      .resize(LIMITS.photoEdgePx, LIMITS.photoEdgePx, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg({ quality: Math.round(LIMITS.photoQuality * 100), force: false })
      .toBuffer()
      .catch(refuseUnreadable);
    await writeFile(path, encoded);
    return encoded.length;
  });
}

/** The middle of a stored picture, in its own format. */
export function thumbnailOf(path: string): Promise<Buffer> {
  return limitEncoding(() =>
    sharp(path, { failOn: 'none' })
      .resize(THUMBNAIL_PX, THUMBNAIL_PX)
      .toBuffer(),
  );
}
