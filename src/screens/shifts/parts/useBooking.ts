import {
  type Application,
  type Booking,
  hasNewTerms,
  releaseEffect,
  type Shift,
  whyNotConfirm,
  whyNotRelease,
  whyNotTakeBackRelease,
} from '@callmark/contract';
import { useSelectorNow } from '../../../hooks/useNow';
import { useSignedIn } from '../../../hooks/useSignedIn';
import { selectShownAttendanceByShift } from '../../../redux/selectors/attendance';
import { selectApplicationByShift } from '../../../redux/selectors/shifts';

function useApplicationWhile(
  shift: Shift,
  holds: (
    booking: Booking & { application: Application },
    now: number,
  ) => boolean,
): Application | undefined {
  return useSelectorNow((state, now) => {
    const application = selectApplicationByShift(state)[shift.id];
    const checkedIn = shift.id in selectShownAttendanceByShift(state);
    return application && holds({ application, shift, checkedIn }, now)
      ? application
      : undefined;
  });
}

/** The application or booking, while its shift has terms that the person has not accepted. */
export function useNewTerms(shift: Shift): Application | undefined {
  return useApplicationWhile(shift, hasNewTerms);
}

/** The booking, while "I'll be there" is all that is left to say. */
export function useBookingToConfirm(shift: Shift): Application | undefined {
  return useApplicationWhile(
    shift,
    (booking, now) =>
      !booking.application.confirmedAt &&
      !booking.application.releaseRequestedAt &&
      !hasNewTerms(booking, now) &&
      !whyNotConfirm(booking, now),
  );
}

/** The booking, while a request to drop out waits for the agency. */
export function useReleaseRequest(shift: Shift): Application | undefined {
  return useApplicationWhile(
    shift,
    (booking, now) =>
      Boolean(booking.application.releaseRequestedAt) &&
      !whyNotTakeBackRelease(booking, now),
  );
}

/** The booking, while it can be given up, and whether that cancels it at once. Nobody asks twice. */
export function useBookingToRelease(
  shift: Shift,
): { id: string; atOnce: boolean } | undefined {
  const { agency } = useSignedIn();
  const booking = useApplicationWhile(
    shift,
    (each, now) => !whyNotRelease(each, now),
  );
  const atOnce = Boolean(
    useApplicationWhile(
      shift,
      (each, now) => releaseEffect(each, agency, now) === 'cancel',
    ),
  );
  return booking && (atOnce || !booking.releaseRequestedAt)
    ? { id: booking.id, atOnce }
    : undefined;
}
