import type { RequestOf, ScheduledShift } from '@callmark/contract';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { Loaded } from '../../components/feedback/Loaded';
import { LoadingState } from '../../components/feedback/LoadingState';
import { useAll } from '../../lib/list';
import { FILLED_BY } from './shift-facts';

export type ShiftQuery = RequestOf<typeof api.getSchedule>['query'];

interface WithShiftsProps {
  query: ShiftQuery;
  children: (shifts: ScheduledShift[]) => ReactNode;
}

/** Every shift of a week or an event. A form may start from them, so an outdated answer is not shown first. */
export function WithShifts({
  query,
  children,
}: WithShiftsProps): React.JSX.Element {
  const shifts = useAll(api.getSchedule, { query }, FILLED_BY);
  return shifts.isFetching && !shifts.isFetchedAfterMount ? (
    <LoadingState />
  ) : (
    <Loaded query={shifts}>{children}</Loaded>
  );
}
