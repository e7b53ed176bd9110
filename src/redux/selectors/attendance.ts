import {
  type Agency,
  type Attendance,
  hoursBetween,
  judgePosition,
  type PositionVerdict,
  type Shift,
} from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { ById } from '../types/cache';
import { type EntryOf, positionOf } from '../types/outbox';
import { entriesOf, selectTalentId, unreviewed } from './pending';
import { selectAttendance, selectShiftsById } from './records';
import { selectAgency } from './session';

// Attendance as the server has it, with the check-ins and check-outs that wait in the outbox.

function judge(
  entry: EntryOf<'check_in' | 'check_out'>,
  shift: Shift | undefined,
  agency: Agency | null,
): PositionVerdict {
  return shift && agency
    ? judgePosition(positionOf(entry), shift, agency)
    : { distanceM: null, flagReasons: [] };
}

function checkedIn(
  entry: EntryOf<'check_in'>,
  { distanceM, flagReasons }: PositionVerdict,
  talentId: string,
): Attendance {
  const { lat, lng, accuracyM } = positionOf(entry);
  return {
    ...unreviewed(entry, talentId),
    shiftId: entry.shiftId,
    checkInAt: entry.createdAt,
    checkInLat: lat,
    checkInLng: lng,
    checkInAccuracyM: accuracyM,
    checkInDistanceM: distanceM,
    checkInPhotoKey: '',
    checkInNote: entry.note,
    checkInReceivedAt: entry.createdAt,
    checkOutAt: null,
    checkOutLat: null,
    checkOutLng: null,
    checkOutAccuracyM: null,
    checkOutDistanceM: null,
    checkOutPhotoKey: null,
    checkOutNote: '',
    checkOutReceivedAt: null,
    flagged: flagReasons.length > 0,
    flagReasons,
    hours: null,
    reviewedHours: null,
    syncState: 'pending',
  };
}

function checkedOut(
  entry: EntryOf<'check_out'>,
  { distanceM }: PositionVerdict,
  record: Attendance,
): Attendance {
  const { lat, lng, accuracyM } = positionOf(entry);
  return {
    ...record,
    checkOutAt: entry.createdAt,
    checkOutLat: lat,
    checkOutLng: lng,
    checkOutAccuracyM: accuracyM,
    checkOutDistanceM: distanceM,
    checkOutNote: entry.note,
    hours: hoursBetween(record.checkInAt, entry.createdAt),
    syncState: 'pending',
  };
}

const selectAttendanceByShift = createSelector(
  [selectAttendance],
  (records): ById<Attendance> =>
    Object.fromEntries(records.map(each => [each.shiftId, each])),
);

/** By shift id. A refused check-in or check-out counts for nothing here. */
export const selectShownAttendanceByShift = createSelector(
  [
    selectAttendanceByShift,
    entriesOf('check_in'),
    entriesOf('check_out'),
    selectShiftsById,
    selectAgency,
    selectTalentId,
  ],
  (
    records,
    checkIns,
    checkOuts,
    shifts,
    agency,
    talentId,
  ): ById<Attendance> => {
    if (checkIns.length + checkOuts.length === 0) {
      return records;
    }
    const shown = { ...records };
    for (const entry of checkIns.filter(each => !each.refusal)) {
      const verdict = judge(entry, shifts[entry.shiftId], agency);
      shown[entry.shiftId] ??= checkedIn(entry, verdict, talentId);
    }
    for (const entry of checkOuts.filter(each => !each.refusal)) {
      const record = shown[entry.shiftId];
      if (record && !record.checkOutAt) {
        const verdict = judge(entry, shifts[entry.shiftId], agency);
        shown[entry.shiftId] = checkedOut(entry, verdict, record);
      }
    }
    return shown;
  },
);
