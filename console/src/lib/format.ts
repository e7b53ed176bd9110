import {
  createFormat,
  type DatedEvent,
  type Day,
  dayOf,
  type DayStyle,
  type Format,
  type Language,
  memoize,
  MINUTE_MS,
  type Moment,
  toMs,
  WORDING,
} from '@callmark/contract';
import { useLanguage } from './i18n';
import { useSession } from './session';

/** In the reader's language, and the agency's zone and currency. */
export interface AgencyFormat extends Format {
  money: (amount: string, currency?: string) => string;
  rate: (rate: string, currency?: string) => string;
  number: (value: string | number) => string;
  /** 7.50 h */
  hours: (hours: string) => string;
  /** 500 m, 1.2 km */
  distance: (metres: number) => string;
  /** 14 Jun, whatever the year. */
  dayAndMonth: (day: Day) => string;
  /** 1 Mar – 7 Mar 2027 */
  period: (first: Day, last: Day) => string;
  /** The period of its shifts, or nothing if it has none. */
  eventDays: (
    event: Pick<DatedEvent, 'firstCallTime' | 'lastCallTime'>,
  ) => string;
  /** Mon 14 Jun, 18:00 */
  dateTime: (moment: Moment, style?: DayStyle) => string;
  /** 5 minutes ago, in 3 days */
  relative: (moment: Moment, now?: number) => string;
  /** A, B and C */
  list: (items: readonly string[]) => string;
  today: () => Day;
}

function createAgencyFormat(
  language: Language,
  zone: string,
  ownCurrency: string,
): AgencyFormat {
  const { locale } = WORDING[language];
  const format = createFormat(language, zone, { namesOtherYears: true });
  const dayAndMonth = (day: Day): string =>
    createFormat(language, zone).day(day, 'bare');
  const number = (value: string | number): string =>
    format.number(String(value));
  const relative = new Intl.RelativeTimeFormat(locale);
  const list = new Intl.ListFormat(locale);

  function period(first: Day, last: Day): string {
    const end = format.day(last, 'dated');
    const start = first.startsWith(last.slice(0, 4))
      ? dayAndMonth(first)
      : format.day(first, 'dated');
    return first === last ? end : `${start} – ${end}`;
  }

  return {
    ...format,
    number,
    money: (amount, currency = ownCurrency) => format.money(amount, currency),
    rate: (rate, currency = ownCurrency) => format.rate(rate, currency),
    hours: hours => `${format.decimal(hours)}\u00a0h`,
    distance: metres =>
      Math.round(metres) < 1000
        ? `${Math.round(metres)}\u00a0m`
        : `${number(Math.round(metres / 100) / 10)}\u00a0km`,
    dayAndMonth,
    period,
    eventDays: ({ firstCallTime, lastCallTime }) =>
      firstCallTime && lastCallTime
        ? period(dayOf(firstCallTime, zone), dayOf(lastCallTime, zone))
        : '',
    dateTime: (moment, style) =>
      `${format.date(moment, style)}, ${format.time(moment)}`,
    relative(moment, now = Date.now()) {
      const minutes = (toMs(moment) - now) / MINUTE_MS;
      if (Math.abs(minutes) < 60) {
        return relative.format(
          Math.trunc(minutes) || (minutes > 0 ? 1 : -1),
          'minute',
        );
      }
      return Math.abs(minutes) < 48 * 60
        ? relative.format(Math.trunc(minutes / 60), 'hour')
        : relative.format(Math.trunc(minutes / (24 * 60)), 'day');
    },
    list: items => list.format(items),
    today: () => dayOf(Date.now(), zone),
  };
}

const formatFor = memoize((language: Language) =>
  memoize((zone: string) =>
    memoize((currency: string) => createAgencyFormat(language, zone, currency)),
  ),
);

export function useFormat(): AgencyFormat {
  const { timezone, currency } = useSession().agency;
  return formatFor(useLanguage())(timezone)(currency);
}

/** The last name may be empty. */
export function fullName(person: {
  firstName: string;
  lastName: string;
}): string {
  return `${person.firstName} ${person.lastName}`.trim();
}

/** The parts that there are, on one line. */
export function inOneLine(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
