import {
  type Day,
  MINUTE_MS,
  type Shift,
  toIso,
  toMs,
} from '@callmark/contract';
import type { Actors } from './actors';
import { asIfWorkedOnTheDay } from './backdate';
import { publish } from './bookings';
import type { Job } from './jobs';

export interface Worker extends Actors {
  photoKey: string;
}

interface AttendanceOptions {
  formIds?: string[];
  degreesNorth?: number;
  note?: string;
  checksOut?: boolean;
}

export function minutesAfter(time: string, minutes: number): string {
  return toIso(toMs(time) + minutes * MINUTE_MS);
}

/** Books a shift in the past and replays its check-in and check-out, as from an outbox. */
export async function work(
  worker: Worker,
  job: Job,
  day: Day,
  {
    formIds,
    degreesNorth = 0.0003,
    note,
    checksOut = true,
  }: AttendanceOptions = {},
): Promise<Shift> {
  const { agency, lead, leadId, db, photoKey } = worker;
  const shift = await publish(agency, job, day, { formIds });
  await agency.bookDirectly({ body: { talentId: leadId, shiftId: shift.id } });

  const slackMin = 3 + (Number(day.slice(8)) % 9);
  const there = {
    shiftId: shift.id,
    sentAt: toIso(Date.now()),
    lat: shift.venueLat + degreesNorth,
    lng: shift.venueLng,
    accuracyM: 14,
  };
  await lead.checkIn({
    body: {
      ...there,
      at: minutesAfter(shift.callTime, -slackMin),
      photoKey,
      note,
    },
  });
  if (checksOut) {
    await lead.checkOut({
      body: { ...there, at: minutesAfter(shift.endTime, slackMin - 2) },
    });
  }
  await asIfWorkedOnTheDay(db, shift.id);
  return shift;
}
