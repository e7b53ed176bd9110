import type { Application, Day, NewShift, Shift } from '@callmark/contract';
import type { AgencyClient, TalentClient } from '@callmark/contract/client';
import type { Actors } from './actors';
import { type Job, timesOn } from './jobs';
import { AGENCY } from './people';

export function publish(
  agency: AgencyClient,
  job: Job,
  day: Day,
  others: Partial<NewShift> = {},
): Promise<Shift> {
  return agency.publishShift({
    body: { ...job.terms, ...timesOn(day, job, AGENCY.timezone), ...others },
  });
}

export function apply(
  person: TalentClient,
  shift: Shift,
): Promise<Application> {
  return person.apply({ body: { shiftId: shift.id } });
}

export async function book(
  { agency, lead }: Actors,
  shift: Shift,
  person = lead,
): Promise<Application> {
  return agency.book({ params: await apply(person, shift) });
}
