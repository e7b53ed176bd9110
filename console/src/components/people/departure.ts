import { type Departure, toHundredths } from '@callmark/contract';
import { useFormat } from '../../lib/format';
import { useT } from './locale';

/** What ending a person's access does, in sentences. */
export function useDepartureWords({
  bookings,
  applications,
  cancellationPay,
  isWorking,
}: Departure): string[] {
  const t = useT();
  const amount = useFormat().money(cancellationPay);
  return [
    t('departure.signedOut'),
    bookings > 0
      ? t('departure.bookings', { count: bookings })
      : t('departure.nothingBooked'),
    applications > 0 && t('departure.applications', { count: applications }),
    toHundredths(cancellationPay) > 0 && t('departure.pay', { amount }),
    isWorking && t('departure.working'),
  ].filter(sentence => sentence !== false);
}
