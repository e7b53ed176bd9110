import {
  addDays,
  type BookingCheck,
  type BookingWarning,
  bookingWarnings,
  clashOf,
  failedChecks,
  memoize,
  overlaps,
  type Shift,
} from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/store';
import { selectOtherAgency } from './agencies';
import { selectCredentials } from './qualifications';
import { selectAvailability, selectQualifications } from './records';
import { selectAgency, selectProfile } from './session';
import {
  selectApplicationByShift,
  selectCommitments,
  selectShift,
} from './shifts';

/** Something worth knowing before applying. */
export type Hint =
  | NonNullable<ReturnType<typeof clashOf>>
  | 'overlaps_other_agency'
  | BookingCheck
  | BookingWarning;

/** Finds the bookings within so many days of a shift, which spares the rules every shift ever worked. */
function nearby(
  booked: readonly Shift[],
  days: number,
): (shift: Shift) => Shift[] {
  const between = memoize((dates: string) => {
    const from = addDays(dates.slice(0, 10), -days);
    const to = addDays(dates.slice(10), days + 1);
    return booked.filter(other => other.endTime > from && other.callTime < to);
  });
  return ({ callTime, endTime }) =>
    between(callTime.slice(0, 10) + endTime.slice(0, 10));
}

const knownNeeds = new WeakMap<Shift, string>();

/** All that the rules read of a shift. It is kept, since each new booking or document has every shift judged again. */
function needsOf(shift: Shift): string {
  let needs = knownNeeds.get(shift);
  if (!needs) {
    const { callTime, endTime, breakMin, minimumAge, qualificationIds } = shift;
    needs = [
      callTime,
      endTime,
      breakMin,
      minimumAge,
      ...qualificationIds,
    ].join();
    knownNeeds.set(shift, needs);
  }
  return needs;
}

const NONE: readonly Hint[] = [];

/** For a shift that the person is not booked on. Shifts with the same times and needs are judged once. */
export const selectHintsOf = createSelector(
  [
    selectCommitments,
    selectAvailability,
    selectCredentials,
    selectQualifications,
    selectProfile,
    selectAgency,
    (state: RootState) => selectOtherAgency(state)?.booked,
  ],
  (
    commitments,
    availability,
    credentials,
    qualifications,
    profile,
    agency,
    bookedElsewhere,
  ): ((shift: Shift) => readonly Hint[]) => {
    if (!profile || !agency) {
      return () => NONE;
    }
    const { dateOfBirth, weeklyHoursLimit } = profile;
    const { documents, checks } = credentials;
    const policy = { ...agency, qualifications };
    // No rule but the weekly limit looks further than two days.
    const bookedNear = nearby(commitments.booked, weeklyHoursLimit ? 8 : 2);
    const elsewhereNear = nearby(bookedElsewhere ?? [], 0);
    const judged = new Map<string, Hint[]>();

    const judge = (shift: Shift): Hint[] => {
      const booked = bookedNear(shift);
      const clash = clashOf(shift, { ...commitments, booked });
      const elsewhere = elsewhereNear(shift).some(other =>
        overlaps(shift, other),
      );
      const person = {
        documents,
        checks,
        dateOfBirth,
        weeklyHoursLimit,
        booked,
      };
      return [
        ...(clash ? [clash] : []),
        ...(elsewhere ? (['overlaps_other_agency'] as const) : []),
        ...failedChecks(shift, person, policy),
        ...bookingWarnings(shift, { booked, availability }, agency),
      ];
    };

    return shift => {
      const key = needsOf(shift);
      const hints = judged.get(key) ?? judge(shift);
      judged.set(key, hints);
      return hints;
    };
  },
);

/** Sums up all that an answer about a shift rests on, so that its refusal can go when any of that changes. */
export function selectSituation(state: RootState, shiftId: string): string {
  const shift = selectShift(state, shiftId);
  const application = selectApplicationByShift(state)[shiftId];
  return [
    shift?.status,
    shift?.termsVersion,
    application?.status,
    application?.updatedAt,
    shift && selectHintsOf(state)(shift),
  ].join();
}
