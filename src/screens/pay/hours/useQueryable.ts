import { type Cause, type Shift, whyNotQueryHours } from '@callmark/contract';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useNow } from '../../../hooks/useNow';
import { selectApplicationByShift } from '../../../redux/selectors/shifts';
import { selectWorkOn, type Work } from '../../../redux/selectors/work';

/** A shift's work, and why its hours cannot be queried, if they cannot. */
export function useQueryable(shift: Shift): {
  work: Work;
  whyNot: Cause | null;
} {
  const now = useNow();
  const work = useAppSelector(selectWorkOn)(shift);
  const status = useAppSelector(
    state => selectApplicationByShift(state)[shift.id]?.status,
  );
  // A cancelled booking counts if a check-in was tried, which only the server remembers for good.
  const booked = status === 'booked' || status === 'cancelled';
  return { work, whyNot: whyNotQueryHours({ ...work, booked }, now) };
}
