import type { Reminder } from '../../local-notifications';

/** Under the 64 that iOS keeps. Later reminders are scheduled once these have fired. */
const MAX_PENDING = 50;
/** The library throws if the time has passed when it checks, so a reminder needs this much lead. */
const MIN_LEAD_MS = 1000;

export function schedulable(reminders: Reminder[], now: number): Reminder[] {
  return reminders
    .filter(({ at }) => at >= now + MIN_LEAD_MS)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_PENDING);
}

/** On Android the library reads a notification's text as HTML. */
export function literalText(text: string, os: string): string {
  return os === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}
