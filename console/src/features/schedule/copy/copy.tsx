import {
  type AgencyEvent,
  type Day,
  dayOf,
  type Shift,
} from '@callmark/contract';
import { useNavigate } from '@tanstack/react-router';
import { Notice } from '../../../components/feedback/Notice';
import { useFormat } from '../../../lib/format';
import { useShowDialog } from '../show-dialog';
import { type ShiftQuery, WithShifts } from '../WithShifts';
import { CopyForm } from './CopyForm';
import { useT } from './locale';

interface Copy {
  week: (
    query: ShiftQuery & { from: Day; to: Day },
    isNarrowed: boolean,
  ) => void;
  event: (event: AgencyEvent) => void;
  shifts: (shifts: Shift[]) => void;
}

/** Cancelled shifts are left behind, unless they are all there is, as when an event is postponed. */
function worthCopying(shifts: Shift[]): Shift[] {
  const standing = shifts.filter(({ status }) => status !== 'cancelled');
  return standing.length > 0 ? standing : shifts;
}

/** Each opens the dialog, and leads to the copy once it is made. */
export function useCopy(): Copy {
  const t = useT();
  const format = useFormat();
  const navigate = useNavigate();
  const show = useShowDialog();
  const goToWeek = ({ callTime }: Shift): unknown =>
    navigate({
      to: '/schedule',
      search: { from: dayOf(callTime, format.zone) },
    });

  return {
    week: (query, isNarrowed) =>
      show(
        t('week', { days: format.days(query.from, query.to) }),
        <WithShifts query={query}>
          {shifts => (
            <>
              {isNarrowed && <Notice tone="info">{t('narrowed')}</Notice>}
              <CopyForm
                shifts={worthCopying(shifts)}
                monday={query.from}
                onCopied={goToWeek}
              />
            </>
          )}
        </WithShifts>,
      ),
    event: ({ id, name }) =>
      show(
        t('event', { name }),
        <WithShifts query={{ eventId: id }}>
          {shifts => (
            <CopyForm
              shifts={worthCopying(shifts)}
              eventName={name}
              onCopied={({ eventId }) =>
                navigate({ to: '/events/$id', params: { id: eventId ?? id } })
              }
            />
          )}
        </WithShifts>,
      ),
    shifts: shifts =>
      show(
        t('shifts', { count: shifts.length }),
        <CopyForm
          shifts={shifts}
          onCopied={
            shifts.length > 1
              ? goToWeek
              : ({ id }) => navigate({ to: '/shifts/$id', params: { id } })
          }
        />,
      ),
  };
}
