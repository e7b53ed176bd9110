import { agencyEndpoints, endpoints } from '@callmark/contract';
import { type TestAgency, type TestTalent, unique } from './actors';
import { inboxOf } from './bookings';

type Identified = { id: string };

/** In UTC, an hour behind London. 12 July 2151 is a Monday. */
export const july = (call: string, end: string) => ({
  callTime: `2151-07-${call}:00.000Z`,
  endTime: `2151-07-${end}:00.000Z`,
});

/** A refusal's cause, or the record's status. */
export const causeOf = (call: Promise<{ status: string }>) =>
  call.then(
    ({ status }) => status,
    error => (error.code ? error.cause : Promise.reject(error)),
  );

/** The kinds of a person's notifications about shifts, oldest first. */
export const toldOf = async (talent: TestTalent) =>
  (await inboxOf(talent)).filter(each => each.shiftId).map(({ kind }) => kind);

export const invite = (agency: TestAgency, fields = {}) =>
  agency.call(agencyEndpoints.addTalent, {
    body: { firstName: 'Sam', email: `${unique()}@example.test`, ...fields },
  });

export const bookDirectly = (
  agency: TestAgency,
  person: Identified,
  shift: Identified,
  fields = {},
) =>
  agency.call(agencyEndpoints.bookDirectly, {
    body: { talentId: person.id, shiftId: shift.id, ...fields },
  });

export const bookMany = (agency: TestAgency, applications: Identified[]) =>
  agency.call(agencyEndpoints.bookMany, {
    body: { ids: applications.map(({ id }) => id) },
  });

export const offer = (
  agency: TestAgency,
  shift: Identified,
  ...people: Identified[]
) =>
  agency.call(agencyEndpoints.makeOffers, {
    body: { shiftId: shift.id, talentIds: people.map(({ id }) => id) },
  });

export const offersOf = async (talent: TestTalent) =>
  (await talent.call(endpoints.listOffers)).items.map(({ status }) => status);

export const accept = (talent: TestTalent, { id }: Identified, body = {}) =>
  talent.call(endpoints.accept, { params: { id }, body });

export const copy = (agency: TestAgency, shifts: Identified[], fields = {}) =>
  agency.call(agencyEndpoints.copyShifts, {
    body: { ids: shifts.map(({ id }) => id), daysLater: 7, ...fields },
  });

export const addQualification = (agency: TestAgency, fields = {}) =>
  agency.call(agencyEndpoints.createQualification, {
    body: { name: `SIA licence ${unique()}`, ...fields },
  });

export const recordCheck = (
  agency: TestAgency,
  { id }: Identified,
  qualification: Identified,
  expiresOn: string | null = null,
) =>
  agency.call(agencyEndpoints.recordQualificationCheck, {
    params: { id },
    body: { qualificationId: qualification.id, expiresOn },
  });

export async function approveDayOff(
  agency: TestAgency,
  talent: TestTalent,
  day: string,
) {
  const { id } = await talent.call(endpoints.requestTimeOff, {
    body: { startDate: day, endDate: day },
  });
  await agency.call(agencyEndpoints.reviewTimeOff, {
    params: { id },
    body: { status: 'approved' },
  });
}
