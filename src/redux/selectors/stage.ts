import {
  type Agency,
  type Application,
  type ApplicationOutcome,
  hasEnded,
  HOUR_MS,
  outcomeOf,
  type Shift,
  shiftStatusAt,
  whyNotCheckIn,
} from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import { selectAgency } from './session';
import { selectApplicationByShift } from './shifts';
import { hasPaidHours, selectWorkOn, type Work } from './work';

/** Someone who is still checked in this long after the end has probably forgotten to check out. */
export const MAX_OVERTIME_MS = 4 * HOUR_MS;

/** Where a person stands with a shift, from seeing it to having worked it. */
export type Stage =
  | Shift['status']
  | ApplicationOutcome
  /** The booking was cancelled, and the shift was not. */
  | 'dropped'
  | 'no_show'
  | 'confirmed'
  /** "Can't make it" waits for the agency. */
  | 'releasing'
  /** Check-in is open. */
  | 'due'
  | 'missed'
  | 'working'
  /** The check-out is missing. */
  | 'unfinished'
  | 'worked';

function workStage({ shift, attendance, pay, hold }: Work, now: number): Stage {
  if (attendance?.checkOutAt) {
    return 'worked';
  }
  if (!hasEnded(shift, now - MAX_OVERTIME_MS)) {
    return 'working';
  }
  const hasFinishTime = hold === 'open_query' || pay?.endAt;
  return hold && !hasFinishTime ? 'unfinished' : 'worked';
}

function bookingStage(
  shift: Shift,
  booking: Application,
  agency: Agency,
  now: number,
): Stage {
  if (hasEnded(shift, now)) {
    return 'missed';
  }
  if (!whyNotCheckIn({ shift, agency, booked: true }, now)) {
    return 'due';
  }
  if (booking.releaseRequestedAt) {
    return 'releasing';
  }
  return booking.confirmedAt ? 'confirmed' : 'booked';
}

export const selectStageOf = createSelector(
  [selectApplicationByShift, selectWorkOn, selectAgency],
  (applications, workOn, agency) =>
    (shift: Shift, now: number): Stage => {
      const work = workOn(shift);
      const application = applications[shift.id];
      if (work.attendance) {
        return workStage(work, now);
      }
      // The agency gave the times, as for a walk-in or a dead phone.
      if (hasPaidHours(work) && hasEnded(shift, now)) {
        return 'worked';
      }
      if (!application || !agency || shift.status === 'cancelled') {
        return shiftStatusAt(shift, now);
      }
      if (application.status === 'booked') {
        return bookingStage(shift, application, agency, now);
      }
      if (application.status === 'cancelled') {
        return application.cancelledBy === 'no_show' ? 'no_show' : 'dropped';
      }
      return outcomeOf(application, shift, now);
    },
);

const DIRECTIONS: Partial<Record<Stage, 'in' | 'out'>> = {
  due: 'in',
  working: 'out',
  unfinished: 'out',
};

/** Which way a person can clock at this stage, if at all. */
export function directionAt(stage: Stage): 'in' | 'out' | undefined {
  return DIRECTIONS[stage];
}

const ON_AGENDA: Stage[] = [
  'booked',
  'confirmed',
  'releasing',
  'due',
  'working',
];

/** Whether the person is booked on a shift that is still to come or under way. */
export function isOnAgenda(stage: Stage): boolean {
  return ON_AGENDA.includes(stage);
}
