import type { Point } from './distance';

// Decoded here, as the published libraries are CommonJS that Node and Metro import differently.

const DIGITS = '23456789CFGHJMPQRVWX';
const PLUS_CODE = new RegExp(
  `(?:^|[^\\dA-Z])([${DIGITS}]{4,8})\\+([${DIGITS}]{2,7})(?![\\dA-Z])`,
);

/** Ten digits alternate latitude and longitude in base 20. Each later one picks from a grid of 5 rows and 4 columns. */
function centreOf(code: string): Point {
  const corner = { lat: -90, lng: -180 };
  const size = { lat: 400, lng: 400 };
  function narrow(axis: keyof Point, parts: number, part: number): void {
    size[axis] /= parts;
    corner[axis] += part * size[axis];
  }
  [...code].forEach((digit, place) => {
    const value = DIGITS.indexOf(digit);
    if (place < 10) {
      narrow(place % 2 ? 'lng' : 'lat', 20, value);
    } else {
      narrow('lat', 5, Math.floor(value / 4));
      narrow('lng', 4, value % 4);
    }
  });
  const middle = (axis: keyof Point): number =>
    Number((corner[axis] + size[axis] / 2).toFixed(7));
  return { lat: middle('lat'), lng: middle('lng') };
}

/** The middle of the plus code in this text. A short code fits a place in every region, so it gives none. */
export function readPlusCode(text: string): Point | 'short_plus_code' | null {
  const [, area, spot] = PLUS_CODE.exec(text.toUpperCase()) ?? [];
  if (!area) {
    return null;
  }
  return area.length === 8 ? centreOf(area + spot) : 'short_plus_code';
}
