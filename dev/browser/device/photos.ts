import { LIMITS } from '@callmark/contract';
import type { TemporaryFile } from '../../../src/device/files';
import { temporaryFile } from './files';

export function svgUri(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** An upright JPEG within the photo limits, as a phone makes. Rejects what is no image. */
export async function photograph(uri: string): Promise<TemporaryFile> {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const scale = Math.min(
    1,
    LIMITS.photoEdgePx / Math.max(image.width, image.height),
  );
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);

  return temporaryFile(
    await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: LIMITS.photoQuality,
    }),
  );
}
