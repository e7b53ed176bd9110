import { agencyEndpoints, endpoints } from '@callmark/contract';
import { inMinutes, type TestAgency, type TestTalent } from './actors';

type Identified = { id: string };

/** Call and end times, in hours from now. */
export const hoursAhead = (call: number, end = call + 5) => ({
  callTime: inMinutes(call * 60),
  endTime: inMinutes(end * 60),
});

export const crewOf = (agency: TestAgency, size: number) =>
  Promise.all(Array.from({ length: size }, () => agency.addTalent()));

export const reread = (agency: TestAgency, { id }: Identified) =>
  agency.call(agencyEndpoints.getShift, { params: { id } });

export const editShift = (
  agency: TestAgency,
  { id }: Identified,
  body: object,
) => agency.call(agencyEndpoints.editShift, { params: { id }, body });

export const cancelShift = (agency: TestAgency, { id }: Identified) =>
  agency.call(agencyEndpoints.cancelShift, { params: { id } });

export const cancelBooking = (agency: TestAgency, { id }: Identified) =>
  agency.call(agencyEndpoints.cancelBooking, { params: { id } });

export const applicationsOf = async (talent: TestTalent) =>
  (await talent.call(endpoints.listApplications)).items.reverse();

/** Oldest first. */
export const inboxOf = async (talent: TestTalent) =>
  (await talent.call(endpoints.listNotifications)).items.reverse();
