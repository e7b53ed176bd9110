import { type Shift, shiftStatusAt } from '@callmark/contract';
import type { RootState } from '../store/store';
import { selectOpenOffer } from './offers';
import { selectApplicationByShift } from './shifts';

export type Move = 'accept' | 'apply' | 'withdraw';

/** What someone who is not booked on a shift can do about it, if anything. */
export function selectMove(
  state: RootState,
  shift: Shift,
  now: number,
): Move | null {
  if (selectOpenOffer(state, shift, now)) {
    return 'accept';
  }
  const status = shiftStatusAt(shift, now);
  const applied = selectApplicationByShift(state)[shift.id]?.status;
  if (applied === 'applied') {
    return status === 'completed' ? null : 'withdraw';
  }
  return applied !== 'booked' && status === 'open' ? 'apply' : null;
}
