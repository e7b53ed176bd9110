import { type Cause, type Shift, whyNotQueryHours } from '@callmark/contract';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useSelectorNow } from '../../../hooks/useNow';
import { selectApplications } from '../../../redux/selectors/records';
import { selectWorkOn, type Work } from '../../../redux/selectors/work';
import { useUnsentClockings } from '../../attendance/useUnsentClockings';
import type { Attempt } from './query-times';

interface Queryable {
  work: Work;
  attempts: Attempt[];
  whyNot: Cause | null;
}

/** A shift's work, and why its hours cannot be queried, if they cannot. */
export function useQueryable(shift: Shift): Queryable {
  const work = useAppSelector(state => selectWorkOn(state)(shift));
  const booked = useAppSelector(
    state =>
      work.timesheet !== null ||
      selectApplications(state).some(
        ({ shiftId, bookedAt }) => shiftId === shift.id && bookedAt,
      ),
  );
  const attempts = [
    ...useUnsentClockings(shift.id).map(({ kind, createdAt }) => ({
      kind,
      at: createdAt,
    })),
    ...(work.timesheet?.attempts ?? []),
  ];
  const whyNot = useSelectorNow((_, now) =>
    whyNotQueryHours({ ...work, booked, attempted: attempts.length > 0 }, now),
  );
  return { work, attempts, whyNot };
}
