import { DAY_MS, hasEnded, type Shift, toIso } from '@callmark/contract';
import type { RootState } from '../store/store';
import { createListSelector, selectNow } from './list-selector';
import { selectShownAttendanceByShift } from './attendance';
import { selectIsHistoryLoading } from './connection';
import { selectAppliedShifts } from './shifts';
import {
  isOnAgenda,
  MAX_OVERTIME_MS,
  selectStageOf,
  type Stage,
} from './stage';
import { isOnRecord, needsTimes, selectWorkOn } from './work';

/** For how long a booking with neither a check-in nor a timesheet is pointed out. Its own screen offers a query for good. */
const MISSED_SHOWN_MS = 30 * DAY_MS;

/** Worked shifts, of which there may be thousands, no longer change with the time. */
const selectUnworkedShifts = createListSelector(
  [selectAppliedShifts, selectShownAttendanceByShift],
  (shifts, attendances) =>
    shifts.filter(({ id }) => !attendances[id]?.checkOutAt),
);

/** Until its attendance arrives, a worked shift would look missed. So no shift of the past is judged before then. */
const selectShiftsToJudge = createListSelector(
  [selectUnworkedShifts, selectIsHistoryLoading, selectNow],
  (shifts, loading, now) => {
    const since = toIso(now - MAX_OVERTIME_MS);
    return loading ? shifts.filter(({ endTime }) => endTime >= since) : shifts;
  },
);

const selectStages = createListSelector(
  [selectShiftsToJudge, selectStageOf, selectNow],
  (shifts, stageOf, now) =>
    shifts.map(shift => ({ shift, stage: stageOf(shift, now) })),
);

function shiftsAt(
  wanted: (stage: Stage) => boolean,
): (state: RootState, now: number) => readonly Shift[] {
  return createListSelector([selectStages], stages =>
    stages.filter(({ stage }) => wanted(stage)).map(({ shift }) => shift),
  );
}

export const selectShiftsAhead = shiftsAt(isOnAgenda);
export const selectUnfinishedShifts = shiftsAt(stage => stage === 'unfinished');
export const selectUnansweredShifts = shiftsAt(stage => stage === 'applied');
export const selectWaitingListShifts = shiftsAt(stage => stage === 'filled');

/** Bookings that ended with no check-in, and whose times nobody has given. */
export const selectMissedShifts = createListSelector(
  [shiftsAt(stage => stage === 'missed'), selectWorkOn, selectNow],
  (shifts, workOn, now): readonly Shift[] =>
    shifts.filter(shift => {
      const work = workOn(shift);
      return isOnRecord(work)
        ? needsTimes(work)
        : (work.hold ?? !hasEnded(shift, now - MISSED_SHOWN_MS));
    }),
);

/** The shift that matters most just now. One that has run over gives way to another's check-in. */
export function selectNextShift(
  state: RootState,
  now: number,
): Shift | undefined {
  const ahead = selectShiftsAhead(state, now);
  const stageOf = selectStageOf(state);
  return (
    ahead.find(
      shift => stageOf(shift, now) === 'working' && !hasEnded(shift, now),
    ) ??
    ahead.find(shift => stageOf(shift, now) === 'due') ??
    ahead[0]
  );
}
