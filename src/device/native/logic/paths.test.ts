import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fileName, pathOf, uriOf } from './paths';

it('decodes a URI but leaves a bare path alone', () => {
  expect(pathOf('file:///cache/DNI%20Pe%C3%B1a.pdf')).toBe(
    '/cache/DNI Peña.pdf',
  );
  expect(pathOf('/cache/100%.jpg')).toBe('/cache/100%.jpg');
});

it('gets any path back from its URI', () => {
  expect(uriOf('/My Files/#1?.jpg')).toBe('file:///My%20Files/%231%3F.jpg');
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      name => pathOf(uriOf(`/${name}`)) === `/${name}`,
    ),
    { seed: 1 },
  );
});

it('names a file for its type', () => {
  expect(fileName('a', 'image/jpeg')).toBe('a.jpg');
  expect(fileName('a', 'application/pdf')).toBe('a.pdf');
  expect(fileName('a', 'text/../plain')).toBe('a.bin');
});
