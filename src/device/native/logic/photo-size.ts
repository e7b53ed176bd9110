import { LIMITS } from '@callmark/contract';

interface Size {
  width: number;
  height: number;
}

/** Whole pixels within the photo limit, in proportion and never enlarged. */
export function photoSize({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.photoEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
