import type { PhoneSocket } from './phone-socket';

export const SYNC_PACE = {
  /** At most 500 phones a second. */
  phonesPerStep: 5,
  stepMs: 10,
  /** However busy the server stays, 25 a second. */
  maxStepsSkipped: 19,
} as const;

/** Each of these messages makes a phone sync. */
type Prompt = 'ready' | 'changed';

interface SyncQueue {
  /** Lanes take turns, so that a large agency's change holds up nobody else's. */
  add: (lane: string, phones: Iterable<PhoneSocket>, type?: Prompt) => void;
  /** For a phone that has gone, or is about to sync for another reason. */
  remove: (phone: PhoneSocket) => void;
}

/** Tells phones to sync a few at a time, and only as fast as the server is answering. */
export function createSyncQueue(isBusy: () => boolean): SyncQueue {
  const due = new Map<PhoneSocket, Prompt>();
  const lanes = new Map<string, Set<PhoneSocket>>();
  let timer: NodeJS.Timeout | undefined;
  let skipped = 0;

  function tellNext(): void {
    let told = 0;
    // Setting a lane again moves it to the end of the map, so this loop reaches it after the others.
    for (const [name, lane] of lanes) {
      const [phone] = lane;
      lanes.delete(name);
      if (!phone) {
        continue;
      }
      lane.delete(phone);
      lanes.set(name, lane);
      const type = due.get(phone);
      if (type) {
        due.delete(phone);
        phone.send({ type });
        if (++told === SYNC_PACE.phonesPerStep) {
          return;
        }
      }
    }
    clearInterval(timer);
    timer = undefined;
  }

  function step(): void {
    if (!isBusy() || ++skipped > SYNC_PACE.maxStepsSkipped) {
      skipped = 0;
      tellNext();
    }
  }

  return {
    add(name, phones, type = 'changed') {
      const lane = lanes.get(name) ?? new Set();
      lanes.set(name, lane);
      for (const phone of phones) {
        lane.add(phone);
        due.set(phone, due.get(phone) === 'ready' ? 'ready' : type);
      }
      timer ??= setInterval(step, SYNC_PACE.stepMs).unref();
    },
    remove(phone) {
      due.delete(phone);
    },
  };
}
