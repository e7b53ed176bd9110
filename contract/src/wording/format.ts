import {
  clockOf,
  type Day,
  dayOf,
  daysBetween,
  MINUTE_MS,
  type Moment,
} from '../rules/agency-time';
import { decimalPlacesOf } from '../rules/currencies';
import { memoize } from '../rules/memoize';
import { type Language, WORDING } from './languages';

const DAY_STYLES = {
  /** Mon 14 Jun */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Monday 14 June */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 14 Jun */
  bare: { day: 'numeric', month: 'short' },
  /** 14 Jun 2027 */
  dated: { day: 'numeric', month: 'short', year: 'numeric' },
  /** June 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Jun */
  monthShort: { month: 'short' },
  /** Monday */
  weekday: { weekday: 'long' },
  /** Mon */
  weekdayShort: { weekday: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DayStyle = keyof typeof DAY_STYLES;

/** Dates, times and numbers in one language and the agency's zone. */
export interface Format {
  language: Language;
  zone: string;
  /** A date without a time. */
  day: (day: Day, style?: DayStyle) => string;
  /** 1 Mar – 7 Mar, with the years if they lie a year apart. */
  days: (first: Day, last: Day) => string;
  /** The agency's day on which a moment falls. */
  date: (moment: Moment, style?: DayStyle) => string;
  /** 18:00 */
  time: (moment: Moment) => string;
  /** 18:00–23:00, or 18:00–07:00 (+1) when it ends on a later day. */
  times: (start: Moment, end: Moment) => string;
  /** A stretch of time, to the minute: 45 min, 8 h 27 min, 57 h */
  length: (ms: number) => string;
  money: (amount: string, currency: string) => string;
  /** Money with up to four decimals: £6.725 */
  rate: (rate: string, currency: string) => string;
  /** Two decimals, with the language's mark. */
  decimal: (value: string) => string;
  /** Only the decimals that it needs: 42.5 */
  number: (value: string) => string;
}

function buildFormat(
  language: Language,
  zone: string,
  namesOtherYears: boolean,
): Format {
  const { locale } = WORDING[language];
  const dayFormat = memoize((year: 'numeric' | undefined) =>
    memoize(
      (style: DayStyle) =>
        new Intl.DateTimeFormat(locale, {
          ...(year && { year }),
          ...DAY_STYLES[style],
          timeZone: 'UTC',
        }),
    ),
  );
  const digits = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
  const decimalFormat = new Intl.NumberFormat(locale, digits);
  const rateFormat = memoize(
    (currency: string) =>
      new Intl.NumberFormat(locale, {
        maximumFractionDigits: 4,
        style: 'currency',
        currency,
      }),
  );
  const moneyFormat = memoize(
    (currency: string) =>
      new Intl.NumberFormat(locale, {
        ...digits,
        minimumFractionDigits: decimalPlacesOf(currency),
        style: 'currency',
        currency,
      }),
  );

  // ICU versions disagree on the comma after a weekday.
  const write = (value: Day, style: DayStyle, year?: 'numeric'): string =>
    dayFormat(year)(style)
      .format(new Date(`${value}T12:00:00Z`))
      .replace(',', '');

  function isInAnotherYear(value: Day): boolean {
    if (!namesOtherYears) {
      return false;
    }
    // To the minute, so that the zone's clock is read once for a whole list.
    const today = dayOf(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS, zone);
    return !value.startsWith(today.slice(0, 4));
  }

  const day: Format['day'] = (value, style = 'short') =>
    'day' in DAY_STYLES[style] && isInAnotherYear(value)
      ? write(value, style, 'numeric')
      : write(value, style);

  return {
    language,
    zone,
    day,
    days(first, last) {
      const needsYear =
        daysBetween(first, last) >= 365 || [first, last].some(isInAnotherYear);
      const style = needsYear ? 'dated' : 'bare';
      const end = write(last, style);
      const start = write(
        first,
        first.startsWith(last.slice(0, 4)) ? 'bare' : style,
      );
      return first === last ? end : `${start} – ${end}`;
    },
    date: (moment, style) => day(dayOf(moment, zone), style),
    time: moment => clockOf(moment, zone),
    times(start, end) {
      const later = daysBetween(dayOf(start, zone), dayOf(end, zone));
      const mark = later > 0 ? ` (+${later})` : '';
      return `${clockOf(start, zone)}–${clockOf(end, zone)}${mark}`;
    },
    length(ms) {
      const inMinutes = Math.round(ms / MINUTE_MS);
      const [hours, minutes] = [Math.floor(inMinutes / 60), inMinutes % 60];
      if (hours === 0) {
        return `${minutes} min`;
      }
      return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
    },
    rate: (rate, currency) => rateFormat(currency).format(Number(rate)),
    money: (amount, currency) => moneyFormat(currency).format(Number(amount)),
    decimal: value => decimalFormat.format(Number(value)),
    number: value => Number(value).toLocaleString(locale),
  };
}

const formatsIn = memoize((language: Language) =>
  memoize((zone: string) =>
    memoize((namesOtherYears: boolean) =>
      buildFormat(language, zone, namesOtherYears),
    ),
  ),
);

interface FormatOptions {
  /** Adds the year to any date that is not in the present one. */
  namesOtherYears?: boolean;
}

/** `Intl`'s formatters are slow to make, so each language and zone has one set. */
export function createFormat(
  language: Language,
  zone: string,
  { namesOtherYears = false }: FormatOptions = {},
): Format {
  return formatsIn(language)(zone)(namesOtherYears);
}
