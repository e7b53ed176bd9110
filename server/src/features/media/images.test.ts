import { agencyEndpoints, endpoints } from '@callmark/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect } from 'vitest';
import { jpeg } from '../../../test/actors';
import { pdf } from '../../../test/files';
import { it } from '../../../test/fixtures';
import { withoutMetadata } from './jpeg-segments';

const PRIVATE = 'Taken at home';

function picture(width, height) {
  const pixels = Buffer.alloc(width * height * 3).map(
    (_, at) => (at * at) % 251,
  );
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .withExif({ IFD0: { ImageDescription: PRIVATE } })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${PRIVATE}</x:xmpmeta>`);
}

/** As cameras add a comment, a vendor's segment and, after the picture, a clip. */
function withExtras(photo) {
  const segment = marker =>
    Buffer.from([0xff, marker, 0, PRIVATE.length + 2, ...Buffer.from(PRIVATE)]);
  return Buffer.concat([
    photo.subarray(0, 2),
    segment(0xfe),
    segment(0xe2),
    photo.subarray(2),
    Buffer.from(PRIVATE),
  ]);
}

async function roundTrip(talent, bytes) {
  const { key, size } = await talent.upload(bytes);
  const response = await talent.send(endpoints.getMedia, { params: { key } });
  const stored = Buffer.from(await response.arrayBuffer());
  expect(stored).toHaveLength(size);
  expect(stored.includes(PRIVATE)).toBe(false);
  return sharp(stored);
}

it.for([false, true])(
  'strips a finished photo without changing a pixel (progressive: %s)',
  async (progressive, { talent }) => {
    const photo = await picture(1600, 90)
      .withIccProfile('p3')
      .jpeg({ progressive })
      .toBuffer();
    expect(photo.includes(PRIVATE)).toBe(true);

    const stored = await roundTrip(talent, withExtras(photo));

    const [before, after] = await Promise.all(
      [sharp(photo), stored].map(image => image.raw().toBuffer()),
    );
    expect(after.equals(before)).toBe(true);
  },
);

it.for([
  { sent: [60, 40], orientation: 6, kept: [40, 60] },
  { sent: [1601, 40], orientation: 1, kept: [1600, 40] },
  { sent: [3200, 200], orientation: 8, kept: [100, 1600] },
])(
  'keeps $sent with orientation $orientation upright as $kept',
  async ({ sent, orientation, kept }, { talent }) => {
    const photo = await picture(...sent)
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    const { width, height, exif } = await (
      await roundTrip(talent, photo)
    ).metadata();

    expect([width, height]).toEqual(kept);
    expect(exif).toBeUndefined();
  },
);

it('keeps a PNG a PNG, without its metadata', async ({ talent }) => {
  const stored = await roundTrip(
    talent,
    await picture(2000, 50).png().toBuffer(),
  );
  expect(await stored.metadata()).toMatchObject({ format: 'png', width: 1600 });
});

it.for(['jpeg', 'png'])('refuses half a %s', async (format, { talent }) => {
  const whole = await picture(400, 300).toFormat(format).toBuffer();
  await expect(
    talent.upload(whole.subarray(0, whole.length / 2)),
  ).rejects.toMatchObject({
    code: 'wrong_type',
    reason: expect.stringContaining('damaged'),
  });
});

it.for([
  [8001, 8000],
  [16_385, 10],
])(
  'refuses a small file that declares %i by %i pixels',
  async ([width, height], { talent }) => {
    const photo = await jpeg();
    const frame = photo.indexOf(Buffer.from([0xff, 0xc0]));
    photo.writeUInt16BE(height, frame + 5);
    photo.writeUInt16BE(width, frame + 7);

    await expect(talent.upload(photo)).rejects.toMatchObject({
      status: 413,
      reason: expect.stringContaining('pixels'),
    });
  },
);

it('never fails or grows on a damaged JPEG, and never passes a cut one', async () => {
  const photo = await picture(32, 32).jpeg({ progressive: true }).toBuffer();
  const place = fc.integer({ min: 2, max: photo.length - 1 });
  fc.assert(
    fc.property(place, fc.nat(255), (at, byte) => {
      const damaged = Buffer.from(photo).fill(byte, at, at + 1);
      expect(withoutMetadata(damaged)?.length ?? 0).toBeLessThanOrEqual(
        photo.length,
      );
      expect(withoutMetadata(photo.subarray(0, at))).toBeNull();
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it('gives the agency a thumbnail of a picture, and a PDF whole', async ({
  agency,
  talent,
}) => {
  async function thumbnailOf(bytes) {
    const response = await agency.send(agencyEndpoints.getMedia, {
      params: await talent.upload(bytes),
      query: { size: 'thumbnail' },
    });
    return Buffer.from(await response.arrayBuffer());
  }

  for (const format of ['jpeg', 'png'] as const) {
    const photo = await picture(800, 600).toFormat(format).toBuffer();
    expect(await sharp(await thumbnailOf(photo)).metadata()).toMatchObject({
      format,
      width: 192,
      height: 192,
    });
  }
  expect(await thumbnailOf(pdf())).toEqual(pdf());
});
