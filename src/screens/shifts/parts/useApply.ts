import {
  type Application,
  type Shift,
  whyNotBook,
  wordRefusal,
} from '@callmark/contract';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { selectOpenOffer } from '../../../redux/selectors/offers';
import {
  selectApplicationByShift,
  selectCommitments,
} from '../../../redux/selectors/shifts';
import { RefusalError } from '../../../services/api/errors';
import { ClashCheckContext } from '../../agencies/ClashCheck';
import { useOnTermsSeen } from '../terms/useOnTermsSeen';

/** Applies for a shift, or accepts the offer of it. It reads the store at the tap, so that a change to one booking redraws no other card. */
export function useApply(): (shift: Shift) => Promise<void> {
  const { t } = useTranslation();
  const { bookings, store, clock } = useServices();
  const { language } = useFormat();
  const toast = useToast();
  const onTermsSeen = useOnTermsSeen();
  const goesAhead = use(ClashCheckContext);

  async function acceptOffer(shift: Shift): Promise<Application> {
    const earlier = selectApplicationByShift(store.getState())[shift.id];
    const application =
      earlier?.status === 'applied' ? earlier : await bookings.apply(shift);
    // Applying leaves someone who fails a check unbooked in silence. Accepting says which check it was.
    return application.status === 'booked'
      ? application
      : bookings.accept(application.id, shift);
  }

  return async seen => {
    const offered = selectOpenOffer(store.getState(), seen, clock.now());
    const kind = offered ? 'accept' : 'apply';
    if (!(await goesAhead(seen, kind))) {
      return;
    }
    return onTermsSeen({
      kind,
      seen,
      async send(shift) {
        const cause = whyNotBook(
          shift,
          selectCommitments(store.getState()),
          clock.now(),
        );
        if (cause) {
          throw new RefusalError(wordRefusal(cause, language));
        }
        const { status } = await (offered
          ? acceptOffer(shift)
          : bookings.apply(shift));
        if (status === 'booked') {
          toast(t('shifts.offers.booked'));
        } else if (offered) {
          toast(t('shifts.offers.onlyApplied'));
        }
      },
    });
  };
}
