import {
  type Day,
  DOUBLE_TIME,
  MINUTE_MS,
  type Payment,
  type Shift,
  type TimesheetLine,
  toHundredths,
} from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useMeasures } from '../../hooks/useMeasures';
import { useSignedIn } from '../../hooks/useSignedIn';
import { capitalised } from '../../utils/capitalised';
import { minutesIn } from './timesheet/paid-time';

interface PayWords {
  /** In the agency's currency. */
  money: (amount: string) => string;
  /** +£8.18 */
  signed: (amount: string) => string;
  /** 7 h 20 min, from 7.33 */
  hours: (hours: string) => string;
  /** 7 h 20 min, −45 min */
  minutes: (minutes: number) => string;
  /** A premium and an adjustment keep the agency's own words. */
  lineName: (line: TimesheetLine) => string;
  /** 7.33 h × £12.21, for a line that has hours. */
  calculation: (line: TimesheetLine, shift: Shift) => string | undefined;
  /** June 2027, as a heading. */
  month: (day: Day) => string;
  /** Due Fri 18 Jun, or once paid, 18 Jun 2027 */
  payday: (payment: Payment) => string;
}

export function usePayWords(): PayWords {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = useSignedIn().agency;
  const money = (amount: string): string => format.money(amount, currency);
  const { length } = useMeasures();
  const minutes = (count: number): string =>
    (count < 0 ? '−' : '') + length(Math.abs(count) * MINUTE_MS);
  return {
    money,
    minutes,
    lineName({ kind, name }) {
      if (kind === 'premium' || kind === 'adjustment') {
        return name;
      }
      return t(`pay.lines.${name === DOUBLE_TIME ? 'doubleTime' : kind}`);
    },
    signed: amount => (toHundredths(amount) > 0 ? '+' : '') + money(amount),
    hours: hours => minutes(minutesIn(hours)),
    calculation({ kind, hours, rate }, { payUnit }) {
      if (!hours || toHundredths(hours) === 0) {
        return undefined;
      }
      const plainly =
        kind === 'basic' && payUnit === 'shift' ? 'flat' : 'hours';
      const byRate = kind === 'premium' ? 'extra' : 'hourly';
      return t(`pay.calculation.${rate ? byRate : plainly}`, {
        hours: format.decimal(hours),
        rate: rate && format.rate(rate, currency),
      });
    },
    month: day => capitalised(format.day(day, 'month')),
    payday({ paidAt, payDate }) {
      if (paidAt) {
        return format.date(paidAt, 'dated');
      }
      return payDate
        ? t('pay.payment.due', { date: format.day(payDate) })
        : t('pay.payment.undated');
    },
  };
}
