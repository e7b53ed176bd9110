import {
  addDays,
  breakFault,
  clockOf,
  dayOf,
  instantAt,
  MINUTE_MS,
  type NewShift,
  newShiftSchema,
  type PlannedShift,
  type Shift,
  type ShiftTimes,
  spanFault,
  toIso,
  toMs,
} from '@callmark/contract';
import { Refusal } from '../../platform/refusal';

/** The same clock times on a later day. Where a change of the clocks leaves no valid shift between them, the length is kept. */
function timesLater(
  shift: PlannedShift,
  days: number,
  zone: string,
): ShiftTimes {
  const later = (moment: string): number =>
    instantAt(addDays(dayOf(moment, zone), days), clockOf(moment, zone), zone) +
    (toMs(moment) % MINUTE_MS);
  const [call, end] = [later(shift.callTime), later(shift.endTime)];
  const fault = spanFault(call, end) ?? breakFault(call, end, shift.breakMin);
  const lengthMs = toMs(shift.endTime) - toMs(shift.callTime);
  return {
    callTime: toIso(call),
    endTime: toIso(fault ? call + lengthMs : end),
  };
}

export function copyOf(shift: Shift, days: number, zone: string): NewShift {
  const times = days === 0 ? {} : timesLater(shift, days, zone);
  const { data } = newShiftSchema.safeParse({ ...shift, ...times });
  if (!data) {
    throw new Refusal('invalid', {
      faults: { daysLater: 'date_out_of_range' },
    });
  }
  return data;
}
