export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_000;

function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance, in whole metres. */
export function distanceM(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) *
      Math.cos(radians(b.lat)) *
      Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return Math.round(
    2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine))),
  );
}

export function venueOf(shift: { venueLat: number; venueLng: number }): Point {
  return { lat: shift.venueLat, lng: shift.venueLng };
}
