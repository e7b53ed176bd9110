import {
  type Day,
  dayOf,
  daysBetween,
  type RequestOf,
  type Shift,
} from '@callmark/contract';
import type { api } from '../../../api';
import { differingFields, pickFields } from '../../../components/forms/merge';
import { useFormat } from '../../../lib/format';
import { useTimeFault } from '../../../lib/problems';
import { timesOf, type TypedTimes } from '../fields/times';
import {
  type Count,
  type Details,
  detailsOf,
  type Job,
  jobBody,
  jobOf,
  NO_JOB,
} from '../fields/values';

export interface ShiftValues extends Job, Details, Required<TypedTimes> {
  title: string;
  eventId: string | null;
  spots: Count;
  reference: string;
}

type Body = RequestOf<typeof api.publishShift>['body'];

export function blankValues(day: Day): ShiftValues {
  return {
    ...NO_JOB,
    ...detailsOf(),
    title: '',
    eventId: null,
    day,
    lastDay: null,
    spots: 1,
    reference: '',
  };
}

export function valuesOf(shift: Shift, zone: string): ShiftValues {
  const job = jobOf(shift, zone);
  const [day, lastDay] = [
    dayOf(shift.callTime, zone),
    dayOf(shift.endTime, zone),
  ];
  const isImplied = daysBetween(day, lastDay) === (job.to > job.from ? 0 : 1);
  return {
    ...job,
    ...detailsOf(shift),
    title: shift.title,
    eventId: shift.eventId,
    day,
    lastDay: isImplied ? null : lastDay,
    spots: shift.spots,
    reference: shift.reference ?? '',
  };
}

export function bodyOf(values: ShiftValues, zone: string): Body {
  const { day, from, to, lastDay, spots, ...typed } = values;
  return {
    ...typed,
    ...jobBody(values),
    ...timesOf({ day, from, to, lastDay }, zone),
    spots: Number(spots),
  };
}

/** Only what was edited, so that a time with seconds, or in a repeated hour, stays as it is. */
export function changesTo(
  shift: Shift,
  values: ShiftValues,
  zone: string,
): Partial<Body> {
  const after = bodyOf(values, zone);
  return pickFields(
    after,
    differingFields(bodyOf(valuesOf(shift, zone), zone), after),
  );
}

/** A function that finds the faults in a shift's times. */
export function useTimesCheck(): (
  values: TypedTimes,
) => Record<string, string | null> {
  const { zone } = useFormat();
  const faultOf = useTimeFault();
  return values => {
    const { callTime, endTime } = timesOf(values, zone);
    return {
      from: faultOf(values.from, callTime),
      to: faultOf(values.to, endTime),
    };
  };
}
