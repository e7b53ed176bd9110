import { type Cause, type Shift, whyNotQueryHours } from '@callmark/contract';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useNow } from '../../../hooks/useNow';
import { selectApplications } from '../../../redux/selectors/records';
import { selectWorkOn, type Work } from '../../../redux/selectors/work';

/** A shift's work, and why its hours cannot be queried, if they cannot. */
export function useQueryable(shift: Shift): {
  work: Work;
  whyNot: Cause | null;
} {
  const now = useNow();
  const work = useAppSelector(selectWorkOn)(shift);
  const booked = useAppSelector(state =>
    selectApplications(state).some(
      ({ shiftId, bookedAt }) => shiftId === shift.id && bookedAt,
    ),
  );
  return { work, whyNot: whyNotQueryHours({ ...work, booked }, now) };
}
