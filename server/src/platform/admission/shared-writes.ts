import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';
import type { Caller } from '../caller';
import { found } from '../refusal';
import type { Admission } from './admission';

/** A write that takes longer is probably waiting for a lock, which the next may not need. */
const MAX_WAIT_MS = 100;

interface Batch<Call, Answer> {
  calls: Call[];
  answers: Promise<Answer[]>;
  isOpen: boolean;
}

/**
 * For writes that would queue for the same lock. Those with one key that arrive while
 * another is under way share the next turn, in which `answerAll` gets them in order of arrival.
 */
export function shareWrites<Call extends { caller: Caller }, Answer>(
  admission: Admission,
  answerAll: (calls: Call[]) => Promise<Answer[]>,
): (key: string, call: Call) => Promise<Answer> {
  const newest = new Map<string, Batch<Call, Answer>>();

  function openBatch(key: string, caller: Caller): Batch<Call, Answer> {
    const underWay = newest.get(key)?.answers;
    // Waiting for the event loop's next turn lets in calls that arrived together.
    const before = Promise.allSettled([
      underWay && Promise.race([underWay, sleep(MAX_WAIT_MS)]),
      nextTurn(),
    ]);
    const batch: Batch<Call, Answer> = {
      calls: [],
      isOpen: true,
      answers: before
        .then(() =>
          admission.write(caller, () => {
            batch.isOpen = false;
            return answerAll(batch.calls);
          }),
        )
        .finally(() => {
          if (newest.get(key) === batch) {
            newest.delete(key);
          }
        }),
    };
    newest.set(key, batch);
    return batch;
  }

  return async (key, call) => {
    const last = newest.get(key);
    const { calls, answers } = last?.isOpen
      ? last
      : openBatch(key, call.caller);
    const place = calls.push(call) - 1;
    return found((await answers).slice(place, place + 1));
  };
}
