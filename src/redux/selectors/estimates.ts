import {
  estimatePay,
  type PayEstimate,
  type PayPolicy,
  type Shift,
} from '@callmark/contract';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { selectShownAttendanceByShift } from './attendance';
import { selectPayRules } from './records';
import { selectAgency } from './session';

export const selectPayPolicy = createSelector(
  [selectPayRules, selectAgency],
  (ruleSets, agency): PayPolicy => ({
    ruleSets,
    timezone: agency?.timezone ?? 'UTC',
    currency: agency?.currency ?? '',
  }),
);

const selectEstimateFrom = createSelector([selectPayPolicy], policy =>
  weakMapMemoize((shift: Shift, checkInAt: string) =>
    estimatePay(shift, policy, { checkInAt, checkOutAt: shift.endTime }),
  ),
);

/** What a shift will pay if it is worked to its end, from the check-in or else from `arrival`. */
export const selectExpectedPayOf = createSelector(
  [selectEstimateFrom, selectShownAttendanceByShift],
  (estimateFrom, attendances) =>
    (shift: Shift, arrival = shift.callTime): PayEstimate =>
      estimateFrom(shift, attendances[shift.id]?.checkInAt ?? arrival),
);
