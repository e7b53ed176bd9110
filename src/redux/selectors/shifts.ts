import {
  type Application,
  type Commitments,
  type Day,
  groupBy,
  isActive,
  type Shift,
} from '@callmark/contract';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../store/store';
import type { ById } from '../types/cache';
import { createListSelector } from './list-selector';
import {
  recordIn,
  selectApplications,
  selectShiftsById,
  selectTimeOff,
} from './records';
import { selectAgency } from './session';

export function selectShift(state: RootState, id: string): Shift | undefined {
  return recordIn(selectShiftsById(state), id);
}

/** The server writes every instant alike, so they sort as text. */
export function byCallTime(a: Shift, b: Shift): number {
  const earlier =
    a.callTime === b.callTime ? a.id < b.id : a.callTime < b.callTime;
  return earlier ? -1 : 1;
}

/** By the UTC date of the call time. The dates are in order, and each one's shifts are not. */
export const shiftsByDate = weakMapMemoize(
  (shifts: readonly Shift[]): ReadonlyMap<Day, readonly Shift[]> => {
    const dates = groupBy(shifts, ({ callTime }) => callTime.slice(0, 10));
    return new Map([...dates].sort(([a], [b]) => (a < b ? -1 : 1)));
  },
);

/** The shifts with these ids, by call time. A change to any other shift leaves the list as it is. */
export function shiftsWithIds(
  selectIds: (state: RootState) => readonly string[],
): (state: RootState) => readonly Shift[] {
  const selectUnsorted = createListSelector(
    [selectIds, selectShiftsById],
    (ids, shifts) =>
      ids.map(id => shifts[id]).filter(each => each !== undefined),
  );
  return createListSelector([selectUnsorted], shifts =>
    [...shifts].sort(byCallTime),
  );
}

function supersedes(next: Application, current: Application): boolean {
  return isActive(next) === isActive(current)
    ? next.createdAt > current.createdAt
    : isActive(next);
}

/** By shift id. Of several applications for one shift, the active one or else the latest. */
export const selectApplicationByShift = createSelector(
  [selectApplications],
  (applications): ById<Application> => {
    const byShift: Record<string, Application> = {};
    for (const application of applications) {
      const current = byShift[application.shiftId];
      if (!current || supersedes(application, current)) {
        byShift[application.shiftId] = application;
      }
    }
    return byShift;
  },
);

/** Every shift that the person has applied for, by call time. */
export const selectAppliedShifts = shiftsWithIds(
  createListSelector([selectApplicationByShift], byShift =>
    Object.keys(byShift),
  ),
);

const selectBookedShifts = createListSelector(
  [selectAppliedShifts, selectApplicationByShift],
  (shifts, applications) =>
    shifts.filter(({ id }) => applications[id]?.status === 'booked'),
);

export const selectCommitments = createSelector(
  [selectBookedShifts, selectTimeOff, selectAgency],
  (
    booked,
    timeOff,
    agency,
  ): Omit<Commitments, 'booked'> & { booked: readonly Shift[] } => ({
    booked,
    timeOff,
    zone: agency?.timezone ?? 'UTC',
  }),
);
