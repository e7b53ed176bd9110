import type { Fault } from '../wording/en';
import { readCoordinates } from './coordinates';
import type { Point } from './distance';
import { readPlusCode } from './plus-codes';

export type PositionReading =
  { value: Point; fault?: never } | { value?: never; fault: Fault };

const SHORT_LINK =
  /\b(?:goo\.gl|g\.co|g\.page|share\.google|osm\.org\/go|openstreetmap\.org\/go|maps\.apple\/p|apple\.co|bit\.ly|tinyurl\.com)\//i;
const MAP_LINK =
  /\b(?:google\.[a-z.]{2,6}|maps\.apple\.com|openstreetmap\.org|osm\.org|plus\.codes)[/?]|^geo:/i;

/** Where links put their pin, most telling first. Of several in one link, the last is the destination. */
const PINS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/g,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/g,
  /[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?([^&#(]+)/g,
  /\/maps\/(?:place|search|dir\/[^/]*)\/([^/?]+)/g,
  /[?&]ll=([^&#]+)/g,
  /^geo:([^?;]+)/g,
];

/** The middle of a view is a position only from close up. */
const MIN_ZOOM = 13;
const MAX_SATELLITE_VIEW_M = 15_000;

function unescaped(link: string): string {
  try {
    return decodeURIComponent(link);
  } catch {
    return link;
  }
}

function pinOf(link: string): Point | undefined {
  return PINS.flatMap(pattern => [...link.matchAll(pattern)].slice(-1))
    .map(([, ...parts]) => readCoordinates(parts.join(';').replace(/\+/g, ' ')))
    .find(point => point !== null);
}

function viewOf(link: string): Point | null {
  const google = /\/@(-?[\d.]+),(-?[\d.]+)(?:,([\d.]+)([zm]))?/.exec(link);
  // A search or a route shows many places, and its middle is none of them.
  if (google && !/\/maps\/(?:search|dir)\//.test(link)) {
    const [, lat, lng, size = MIN_ZOOM, unit] = google;
    const isClose =
      unit === 'm'
        ? Number(size) <= MAX_SATELLITE_VIEW_M
        : Number(size) >= MIN_ZOOM;
    return isClose ? readCoordinates(`${lat};${lng}`) : null;
  }
  const [, zoom, lat, lng] =
    /#map=([\d.]+)\/(-?[\d.]+)\/(-?[\d.]+)/.exec(link) ?? [];
  return Number(zoom) >= MIN_ZOOM ? readCoordinates(`${lat};${lng}`) : null;
}

function pointOf(text: string): Point | Fault {
  if (SHORT_LINK.test(text)) {
    return 'short_map_link';
  }
  if (!MAP_LINK.test(text)) {
    return readCoordinates(text) ?? readPlusCode(text) ?? 'not_a_position';
  }
  const link = unescaped(text);
  return (
    pinOf(link) ?? viewOf(link) ?? readPlusCode(link) ?? 'link_without_pin'
  );
}

/** Reads coordinates, a full Google, Apple or OpenStreetMap link, or a full plus code. Nothing is fetched. */
export function readPosition(pasted: string): PositionReading {
  const point = pointOf(pasted.trim());
  if (typeof point === 'string') {
    return { fault: point };
  }
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180
    ? { value: point }
    : { fault: 'position_out_of_range' };
}

/** Given only to hundredths of a degree or whole minutes, it may be further from the venue than a check-in is allowed to be. */
export function isRoughPosition({ lat, lng }: Point): boolean {
  return [100, 60].some(parts =>
    [lat, lng].every(
      degrees => Math.abs(degrees - Math.round(degrees * parts) / parts) < 1e-7,
    ),
  );
}
