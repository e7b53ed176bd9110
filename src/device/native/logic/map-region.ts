import type { Point } from '@callmark/contract';
import type { Region } from 'react-native-maps';

const METRES_PER_DEGREE = 111_195;
const MARGIN = 1.4;
/** Enough of the streets around to know the place, however small its radius. */
const MIN_REACH_M = 120;
/** Map projections end here, and MapKit raises on a region beyond the globe. */
const LAST_LATITUDE = 85;

function wrapLongitude(degrees: number): number {
  return ((degrees + 540) % 360) - 180;
}

function withinMap(latitude: number): number {
  return Math.max(-LAST_LATITUDE, Math.min(LAST_LATITUDE, latitude));
}

/** The span, as offsets from the venue, that holds its ring and one more offset. */
function extent(
  reach: number,
  offset: number,
): { middle: number; size: number } {
  const low = Math.min(-reach, offset);
  const high = Math.max(reach, offset);
  return { middle: (low + high) / 2, size: (high - low) * MARGIN };
}

function narrowing(latitude: number): number {
  return Math.cos((withinMap(latitude) * Math.PI) / 180);
}

/** Frames the venue's ring and the person. */
export function mapRegion(venue: Point, radiusM: number, you = venue): Region {
  const reach = Math.max(radiusM, MIN_REACH_M) / METRES_PER_DEGREE;
  const tall = extent(reach, you.lat - venue.lat);
  const wide = extent(
    reach / narrowing(venue.lat),
    wrapLongitude(you.lng - venue.lng),
  );
  const south = withinMap(venue.lat + tall.middle - tall.size / 2);
  const north = withinMap(venue.lat + tall.middle + tall.size / 2);
  return {
    latitude: (south + north) / 2,
    longitude: wrapLongitude(venue.lng + wide.middle),
    latitudeDelta: north - south,
    longitudeDelta: wide.size,
  };
}

/** The radius of a circle that looks like a dot at this region's scale. */
export function dotRadiusM(region: Region): number {
  const width = region.longitudeDelta * narrowing(region.latitude);
  return (Math.max(region.latitudeDelta, width) * METRES_PER_DEGREE) / 36;
}
