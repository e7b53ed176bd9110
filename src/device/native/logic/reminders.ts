import type { Reminder } from '../../local-notifications';

/** Under the 64 that iOS keeps. Later ones get their turn as these pass. */
const MOST_PENDING = 50;
/** The library throws on a time that has passed by the moment it looks. */
const LEAST_LEAD_MS = 1000;

export function schedulable(reminders: Reminder[], now: number): Reminder[] {
  return reminders
    .filter(({ at }) => at >= now + LEAST_LEAD_MS)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_PENDING);
}

/** On Android the library reads a notification's text as HTML. */
export function literalText(text: string, os: string): string {
  return os === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}
