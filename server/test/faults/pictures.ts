import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';

const AFTER_HEADER = 33;

export const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 4, background: '#62C268' } });

function chunk(type: string, data: Buffer) {
  const whole = Buffer.alloc(data.length + 12);
  whole.writeUInt32BE(data.length);
  whole.write(type, 4);
  data.copy(whole, 8);
  whole.writeUInt32BE(crc32(whole.subarray(4, -4)), whole.length - 4);
  return whole;
}

/** A small PNG whose header claims this size. */
export async function pngClaiming(edgePx: number) {
  const png = await blank(8, 8).png().toBuffer();
  png.writeUInt32BE(edgePx, 16);
  png.writeUInt32BE(edgePx, 20);
  chunk('IHDR', png.subarray(16, 29)).copy(png, 8);
  return png;
}

/** A small PNG with compressed comments, each of which unpacks to 7 MB. */
export async function pngWithComments(count: number) {
  const png = await blank(8, 8).png().toBuffer();
  const text = deflateSync(Buffer.alloc(7_000_000, 'a'));
  const comment = chunk(
    'zTXt',
    Buffer.concat([Buffer.from('Comment\0\0'), text]),
  );
  return Buffer.concat([
    png.subarray(0, AFTER_HEADER),
    ...Array(count).fill(comment),
    png.subarray(AFTER_HEADER),
  ]);
}
