import type { Point } from '@callmark/contract';
import type { Locator } from '../../../src/device/location';
import { PREVIEW_PATHS } from '../addresses';
import { readWorld } from '../world';
import { permissions } from './permissions';

const METRES_A_DEGREE = 111_195;
const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/;

const FIXES = {
  at_venue: { southM: 24, accuracyM: 12, mocked: false },
  away: { southM: 500, accuracyM: 12, mocked: false },
  vague: { southM: 60, accuracyM: 250, mocked: false },
  mocked: { southM: 0, accuracyM: 5, mocked: true },
};

/** The navigator keeps the id of the shift on screen in the page's address. */
async function venueOnScreen(): Promise<Point | null> {
  const shiftId = UUID.exec(window.location.href)?.[0];
  return shiftId
    ? (await fetch(`${PREVIEW_PATHS.venue}/${shiftId}`)).json()
    : null;
}

export const locator: Locator = {
  async locate() {
    const { position } = readWorld();
    const permission = await permissions.check('location');
    if (permission === 'askable' || permission === 'blocked') {
      return { outcome: 'denied' };
    }
    if (position === 'no_fix' || position === 'off') {
      return { outcome: position };
    }
    const venue = await venueOnScreen();
    if (!venue) {
      return { outcome: 'no_fix' };
    }
    const { southM, ...quality } = FIXES[position];
    const lat = venue.lat - southM / METRES_A_DEGREE;
    return { outcome: 'fixed', fix: { lat, lng: venue.lng, ...quality } };
  },
};
