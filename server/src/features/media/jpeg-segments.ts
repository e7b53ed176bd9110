// A JPEG is a run of segments, each opened by 0xFF and a marker (ITU-T T.81, annex B).

const PREFIX = 0xff;
const START_OF_IMAGE = Buffer.from([PREFIX, 0xd8]);
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_APPLICATION = 0xe0;
const MAX_SEGMENTS = 200;

/** The two application segments that say how to read the colours. */
const ABOUT_COLOUR = /^.(?:\xe2..ICC_PROFILE|\xee..Adobe)/s;

/** Inside a scan, 0xFF is followed only by zero or a restart marker. */
function endOfScan(jpeg: Buffer, start: number): number {
  let at = jpeg.indexOf(PREFIX, start);
  while (at !== -1) {
    const next = jpeg[at + 1] ?? 0;
    const restart = next >= FIRST_RESTART && next <= LAST_RESTART;
    if (next !== 0 && next !== PREFIX && !restart) {
      return at;
    }
    at = jpeg.indexOf(PREFIX, at + 1);
  }
  return jpeg.length;
}

/**
 * The same picture without EXIF, XMP, comments or anything appended to it. Null
 * when the file is cut short or irregular. sharp can strip only by encoding
 * afresh, which blurs a receipt and takes many times as long.
 */
export function withoutMetadata(jpeg: Buffer): Buffer | null {
  const kept: Buffer[] = [START_OF_IMAGE];
  let at = START_OF_IMAGE.length;
  for (let count = 0; count < MAX_SEGMENTS && jpeg[at] === PREFIX; count++) {
    const marker = jpeg[at + 1] ?? PREFIX;
    if (marker === END_OF_IMAGE) {
      return Buffer.concat([...kept, jpeg.subarray(at, at + 2)]);
    }
    if (marker === PREFIX || at + 4 > jpeg.length) {
      return null;
    }
    const headerEnd = at + 2 + jpeg.readUInt16BE(at + 2);
    const end =
      marker === START_OF_SCAN ? endOfScan(jpeg, headerEnd) : headerEnd;
    const segment = jpeg.subarray(at, end);
    if (
      marker < FIRST_APPLICATION ||
      ABOUT_COLOUR.test(segment.toString('latin1', 0, 16))
    ) {
      kept.push(segment);
    }
    at = end;
  }
  return null;
}
