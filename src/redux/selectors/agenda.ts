import { hasEnded, type Shift } from '@callmark/contract';
import type { RootState } from '../store/store';
import { createListSelector, selectNow } from './list-selector';
import { selectShownAttendanceByShift } from './attendance';
import { selectAppliedShifts } from './shifts';
import { isOnAgenda, selectStageOf, type Stage } from './stage';

/** Worked shifts, of which there may be thousands, no longer change with the time. */
const selectUnworkedShifts = createListSelector(
  [selectAppliedShifts, selectShownAttendanceByShift],
  (shifts, attendances) =>
    shifts.filter(({ id }) => !attendances[id]?.checkOutAt),
);

const selectStages = createListSelector(
  [selectUnworkedShifts, selectStageOf, selectNow],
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
export const selectMissedShifts = shiftsAt(stage => stage === 'missed');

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
