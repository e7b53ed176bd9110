import { DAY_MS, HOUR_MS, MINUTE_MS, minutesOf, toIso } from '../agency-time';
import { toHundredths } from '../decimals';
import { clampInterval } from './intervals';
import type { RuleSet } from './policy';
import { onWallClock } from './wall-time';
import type { PaidSpan } from './work';

type Premium = RuleSet['premiums'][number];

/** More than any decision can give. A wrong clock can put a check-out years away. */
const LONGEST_MS = 1000 * HOUR_MS;

/** A premium's hours, in milliseconds from midnight. */
function windowOf({ from, to }: Premium): [number, number] {
  return [
    minutesOf(from ?? '00:00') * MINUTE_MS,
    minutesOf(to ?? '24:00') * MINUTE_MS,
  ];
}

function applies(premium: Premium, midnight: number, time: number): boolean {
  const { weekdays, dates } = premium;
  const [from, to] = windowOf(premium);
  const inWindow =
    from < to ? from <= time && time < to : from <= time || time < to;
  return (
    inWindow &&
    (weekdays.length + dates.length === 0 ||
      weekdays.includes(new Date(midnight).getUTCDay()) ||
      dates.includes(toIso(midnight).slice(0, 10)))
  );
}

/** How many of a span's paid milliseconds earn each premium. Where several apply, the highest does. */
export function timeByPremium(
  span: PaidSpan,
  premiums: readonly Premium[],
  zone: string,
): Map<Premium, number> {
  const times = new Map<Premium, number>();
  if (premiums.length === 0) {
    return times;
  }
  const highestFirst = [...premiums].sort(
    (a, b) => toHundredths(b.percent) - toHundredths(a.percent),
  );
  const edges = premiums.flatMap(windowOf).sort((a, b) => a - b);
  const bounds = { start: span.start, end: span.start + LONGEST_MS };
  const worked = [
    { start: span.start, end: span.break.start },
    { start: span.break.end, end: span.end },
  ].flatMap(part => onWallClock(clampInterval(part, bounds), zone));

  for (const { start, end } of worked) {
    for (let at = start; at < end;) {
      const midnight = Math.floor(at / DAY_MS) * DAY_MS;
      const time = at - midnight;
      const edge = edges.find(each => each > time) ?? DAY_MS;
      const until = Math.min(end, midnight + edge);
      const premium = highestFirst.find(each => applies(each, midnight, time));
      if (premium) {
        times.set(premium, (times.get(premium) ?? 0) + until - at);
      }
      at = until;
    }
  }
  return times;
}
