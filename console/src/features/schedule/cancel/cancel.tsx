import type { AgencyEvent, Shift } from '@callmark/contract';
import { isAhead } from '../shift-facts';
import { useShowDialog } from '../show-dialog';
import { WithShifts } from '../WithShifts';
import { CancelForm } from './CancelForm';
import { useT } from './locale';

interface Cancel {
  event: (event: AgencyEvent) => void;
  shifts: (shifts: Shift[]) => void;
}

/** Each opens the dialog that says what cancelling will do. */
export function useCancel(): Cancel {
  const t = useT();
  const show = useShowDialog();
  return {
    event: ({ id, name }) =>
      show(
        t('event', { name }),
        <WithShifts query={{ eventId: id }}>
          {shifts => <CancelForm shifts={shifts.filter(isAhead)} />}
        </WithShifts>,
      ),
    shifts: shifts =>
      show(
        t('shifts', { count: shifts.length }),
        <CancelForm shifts={shifts} />,
      ),
  };
}
