import {
  type Day,
  DAY_MS,
  dayOf,
  daysBetween,
  type Format,
  MINUTE_MS,
  type Moment,
  WORDING,
} from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { capitalised } from '../utils/capitalised';
import { useFormat } from './useFormat';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

interface Measures {
  length: Format['length'];
  /** A wait, which is counted in days once it is long: 2 h 15 min, 3 days */
  duration: (ms: number) => string;
  /** 500 m, 1.2 km */
  distance: (metres: number) => string;
  /** Today, Tomorrow, Wednesday 16 June */
  dayName: (moment: Moment, today: Day) => string;
}

export function useMeasures(): Measures {
  const { t } = useTranslation();
  const format = useFormat();
  // A line never breaks between a number and its unit.
  const length = (ms: number): string =>
    format.length(ms).replace(/(\d) /g, '$1\u00a0');
  return {
    length,

    duration: ms =>
      ms < 2 * DAY_MS
        ? length(Math.max(MINUTE_MS, ms))
        : t('measures.days', { days: Math.round(ms / DAY_MS) }),

    distance(metres) {
      const whole = Math.round(metres);
      return whole < 1000
        ? t('measures.metres', { metres: whole })
        : t('measures.kilometres', {
            kilometres: (whole / 1000).toLocaleString(
              WORDING[format.language].locale,
              { maximumFractionDigits: whole < 100_000 ? 1 : 0 },
            ),
          });
    },

    dayName(moment, today) {
      const day = dayOf(moment, format.zone);
      const near = NEAR_DAYS[daysBetween(today, day) + 1];
      const name = near ? t(`measures.${near}`) : format.day(day, 'long');
      return capitalised(name);
    },
  };
}
