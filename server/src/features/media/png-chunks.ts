// After its signature, a PNG is a run of chunks: a length, a name, the data and a checksum.

const SIGNATURE_BYTES = 8;
const FRAME_BYTES = 12;

const TEXT_CHUNKS = ['tEXt', 'zTXt', 'iTXt'].map(name =>
  Buffer.from(name).readUInt32BE(),
);

/**
 * Cuts out the text chunks, in place. sharp unpacks every one of them just to
 * read the header, and 300 kB of them can unpack to 300 MB.
 */
export function withoutText(png: Buffer): Buffer {
  let kept = SIGNATURE_BYTES;
  for (let at = kept; at + FRAME_BYTES <= png.length;) {
    const end = at + FRAME_BYTES + png.readUInt32BE(at);
    if (!TEXT_CHUNKS.includes(png.readUInt32BE(at + 4))) {
      kept += png.copy(png, kept, at, Math.min(end, png.length));
    }
    at = end;
  }
  return png.subarray(0, kept);
}
