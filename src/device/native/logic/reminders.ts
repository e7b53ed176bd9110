import pLimit from 'p-limit';
import type { Reminder } from '../../local-notifications';
import type { Slot } from '../../slots';
import type { KeyValueStorage } from '../../storage';

/** For each slot, so that both stay under the 64 that iOS keeps. Later reminders are scheduled once these have fired. */
const MAX_PENDING = 30;
/** The library throws if the time has passed when it checks, so a reminder needs this much lead. */
const MIN_LEAD_MS = 1000;

export function schedulable(reminders: Reminder[], now: number): Reminder[] {
  return reminders
    .filter(({ at }) => at >= now + MIN_LEAD_MS)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_PENDING);
}

/** A notification that release 1.0.0 scheduled names no slot. */
export function slotOf({ data }: { data?: { slot?: unknown } }): Slot {
  return data?.slot === 'second' ? 'second' : 'first';
}

/** The pending reminders that a new plan replaces. One that is due but that Android is holding back is in no plan, and must still go off. */
export function replaceable(
  pending: { id?: string; data?: { at?: unknown } }[],
  now: number,
): string[] {
  return pending.flatMap(({ id, data }) =>
    !id || Number(data?.at) < now + MIN_LEAD_MS ? [] : id,
  );
}

/** On Android the library reads a notification's text as HTML. */
export function literalText(text: string, os: string): string {
  return os === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

const TAPS_KEY = 'notification-taps';
const TAPS_KEPT = 20;

/** Answers true once for each tap. Android repeats the tap that launched the app whenever Recents reopens it. */
export function createTapFilter(
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>,
): (tap: string) => Promise<boolean> {
  const serially = pLimit(1);
  return tap =>
    serially(async () => {
      const handled = (await storage.getItem(TAPS_KEY))?.split('\n') ?? [];
      if (handled.includes(tap)) {
        return false;
      }
      await storage.setItem(
        TAPS_KEY,
        [tap, ...handled].slice(0, TAPS_KEPT).join('\n'),
      );
      return true;
      // On a full phone, a tap must still open its shift.
    }).catch(() => true);
}
