import { agencyEndpoints } from '@callmark/contract';
import { shiftFields, type TestAgency, unique } from './actors';

export const addVenue = (agency: TestAgency, fields: object = {}) =>
  agency.call(agencyEndpoints.createVenue, {
    body: {
      name: `Harbour Hall ${unique()}`,
      address: '1 Dock Road',
      lat: 53.4,
      lng: -2.99,
      ...fields,
    },
  });

export const addEvent = (agency: TestAgency, fields: object = {}) =>
  agency.call(agencyEndpoints.createEvent, {
    body: { name: 'Harbour Festival', ...fields },
  });

export async function publishMany(
  agency: TestAgency,
  shifts: object[],
  fields: object = {},
) {
  const { items } = await agency.call(agencyEndpoints.publishShifts, {
    body: { shifts: shifts.map(shiftFields), ...fields },
  });
  return items;
}

export const sendMessage = (agency: TestAgency, fields: object) =>
  agency.call(agencyEndpoints.sendMessage, {
    body: { body: 'Use gate B.', ...fields },
  });
