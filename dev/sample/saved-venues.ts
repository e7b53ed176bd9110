import { type AgencyClient, readAllPages } from '@callmark/contract/client';
import { VENUES } from './venues';

const PARK_RADIUS_M = 800;

/** Saves the venue, unless the agency has it. */
export async function savedVenueId(
  agency: AgencyClient,
  which: keyof typeof VENUES,
): Promise<string> {
  const {
    venueName: name = '',
    venueAddress: address = '',
    venueLat: lat,
    venueLng: lng,
  } = VENUES[which];
  const checkInRadiusM = which === 'victoriaPark' ? PARK_RADIUS_M : null;
  const body = { name, address, lat, lng, checkInRadiusM };
  const known = (await readAllPages(agency.listVenues)).find(
    venue => venue.name === name,
  );
  return (known ?? (await agency.createVenue({ body }))).id;
}
