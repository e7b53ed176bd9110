import { estimatedPay, type Shift } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useSignedIn } from '../../../hooks/useSignedIn';

/** A shift's pay and spots, in words. */
export function useTerms(
  shift: Shift,
): Record<'rate' | 'estimate' | 'spots', string> {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = useSignedIn().agency;
  return {
    rate: t(`shifts.rate.${shift.payUnit}`, {
      amount: format.money(shift.payRate, currency),
    }),
    estimate: t(`shifts.estimate.${shift.payUnit}`, {
      amount: format.money(estimatedPay(shift), currency),
    }),
    spots: t('shifts.spotsLeft', { count: shift.spots - shift.filled }),
  };
}
