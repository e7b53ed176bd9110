import type { Point } from './distance';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
/** Degrees, with or without minutes and seconds. */
const ANGLE = `([-+]?)(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)?`;
/** O is west in Spanish. */
const SIDE = /[NSEWO]/g;
const PAIR = new RegExp(`^${ANGLE}(?: ?[,;/] ?| )${ANGLE}$`);

const MAX_LENGTH = 100;

/** Word processors and map sites each have their own signs. */
function withPlainMarks(text: string): string {
  return text
    .toUpperCase()
    .replace(/\b(?:LAT|LON|LNG)[A-Z]*[:=]?|[()[\]]/g, ' ')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"');
}

function degreesOf([sign, ...parts]: (string | undefined)[]): number {
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(part =>
    Number(part?.replace(',', '.') ?? 0),
  );
  if (minutes >= 60 || seconds >= 60) {
    return NaN;
  }
  const size = degrees + minutes / 60 + seconds / 3600;
  return Number(size.toFixed(7)) * (sign === '-' ? -1 : 1);
}

/** Latitude and longitude as people write them: with signs or compass letters, in decimals or in minutes and seconds. */
export function readCoordinates(text: string): Point | null {
  const plain = withPlainMarks(text);
  const bare = plain.replace(SIDE, ' ').replace(/\s+/g, ' ').trim();
  const match = bare.length <= MAX_LENGTH && PAIR.exec(bare);
  // Two whole numbers are more likely a postcode.
  if (
    !match ||
    !(bare.includes('°') || /[.,]/.test(`${match[2]}${match[6]}`))
  ) {
    return null;
  }
  const first = degreesOf(match.slice(1, 5));
  const second = degreesOf(match.slice(5, 9));
  const sides = plain.match(SIDE)?.join('');
  if (!sides) {
    return { lat: first, lng: second };
  }
  if (!/^(?:[NS][EWO]|[EWO][NS])$/.test(sides)) {
    return null;
  }
  const [lat, lng] = /^[NS]/.test(sides) ? [first, second] : [second, first];
  return {
    lat: sides.includes('S') ? -Math.abs(lat) : lat,
    lng: sides.includes('E') ? lng : -Math.abs(lng),
  };
}
