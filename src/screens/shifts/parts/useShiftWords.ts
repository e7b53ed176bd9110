import type { Shift, ShiftTerms } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useSignedIn } from '../../../hooks/useSignedIn';

interface ShiftWords {
  /** Mon 14 Jun · 18:00–23:00 */
  when: (terms: ShiftTerms) => string;
  rate: (terms: ShiftTerms) => string;
  spots: (shift: Shift) => string;
}

export function useShiftWords(): ShiftWords {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = useSignedIn().agency;
  return {
    when: ({ callTime, endTime }) =>
      `${format.date(callTime)} · ${format.times(callTime, endTime)}`,
    rate: ({ payRate, payUnit }) =>
      t(`shifts.rate.${payUnit}`, { amount: format.money(payRate, currency) }),
    spots: ({ spots, filled }) =>
      spots > filled
        ? t('shifts.spotsLeft', { count: spots - filled })
        : t('shifts.noSpots'),
  };
}
