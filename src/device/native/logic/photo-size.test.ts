import { expect, it } from 'vitest';
import { photoSize } from './photo-size';

it.each([
  [3024, 4032, 1200, 1600],
  [1920, 1080, 1600, 900],
  [1601, 1001, 1600, 1000],
  [480, 640, 480, 640],
])('makes %i × %i into %i × %i', (width, height, ...fitted) => {
  expect(Object.values(photoSize({ width, height }))).toEqual(fitted);
});
