import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { createZipWriter, inArchives } from './zip';

it('writes each file out before it takes the next', async () => {
  const parts: Buffer[] = [];
  const zip = createZipWriter(async part => {
    parts.push(Buffer.from(part, 'base64'));
  });
  const photo = new Uint8Array(100_001).fill(7);

  await zip.add('files/a.jpg', photo);
  expect(Buffer.concat(parts).length).toBeGreaterThan(photo.length);
  await zip.add('files/b.jpg', photo);
  await zip.end();

  expect(unzipSync(new Uint8Array(Buffer.concat(parts)))).toEqual({
    'files/a.jpg': photo,
    'files/b.jpg': photo,
  });
});

it.for([
  [0, 1, [0]],
  [500, 10 * 2 ** 20, [204, 204, 92]],
  [70_000, 1, [60_000, 10_000]],
] as const)(
  'divides %i files of %i bytes among archives of %j',
  ([length, size, counts]) => {
    const archives = inArchives(Array.from({ length }, () => ({ size })));
    expect(archives.map(files => files.length)).toEqual(counts);
  },
);
