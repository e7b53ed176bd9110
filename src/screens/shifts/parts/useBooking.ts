import {
  type Application,
  type Shift,
  whyNotConfirm,
  whyNotRelease,
} from '@callmark/contract';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useNow } from '../../../hooks/useNow';
import { selectShownAttendanceByShift } from '../../../redux/selectors/pending';
import { selectApplicationByShift } from '../../../redux/selectors/shifts';

interface BookingChoices {
  /** The booking, while "I'll be there" is still to be said. */
  toConfirm?: Application;
  /** The booking, while it can be given up. */
  toRelease?: Application;
}

export function useBooking(shift: Shift): BookingChoices {
  const now = useNow();
  const application = useAppSelector(
    state => selectApplicationByShift(state)[shift.id],
  );
  const checkedIn = useAppSelector(
    state => shift.id in selectShownAttendanceByShift(state),
  );
  if (!application) {
    return {};
  }
  const booking = { application, shift, checkedIn };
  const settled = application.confirmedAt && !application.releaseRequestedAt;
  return {
    toConfirm: settled || whyNotConfirm(booking, now) ? undefined : application,
    toRelease: whyNotRelease(booking, now) ? undefined : application,
  };
}
