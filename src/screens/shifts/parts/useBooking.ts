import {
  type Application,
  type Shift,
  whyNotConfirm,
  whyNotRelease,
} from '@callmark/contract';
import { useSelectorNow } from '../../../hooks/useNow';
import { selectShownAttendanceByShift } from '../../../redux/selectors/attendance';
import { selectApplicationByShift } from '../../../redux/selectors/shifts';

function useBookingUnless(
  whyNot: typeof whyNotRelease,
  shift: Shift,
): Application | undefined {
  return useSelectorNow((state, now) => {
    const application = selectApplicationByShift(state)[shift.id];
    const checkedIn = shift.id in selectShownAttendanceByShift(state);
    return application && !whyNot({ application, shift, checkedIn }, now)
      ? application
      : undefined;
  });
}

/** The booking, while "I'll be there" is still to be said. Saying it takes back a request to drop out. */
export function useBookingToConfirm(shift: Shift): Application | undefined {
  const booking = useBookingUnless(whyNotConfirm, shift);
  return booking?.confirmedAt && !booking.releaseRequestedAt
    ? undefined
    : booking;
}

/** The booking, while it can be given up. */
export function useBookingToRelease(shift: Shift): Application | undefined {
  const booking = useBookingUnless(whyNotRelease, shift);
  return booking?.releaseRequestedAt ? undefined : booking;
}
