import { MINUTE_MS } from '@callmark/contract';
import { deliveryChanged, UNTRIED } from '../../redux/reducers/outbox';
import { selectIsOnline } from '../../redux/selectors/connection';
import {
  selectDelivery,
  selectOutbox,
  selectOutboxStatus,
} from '../../redux/selectors/outbox';
import { selectTimesheets } from '../../redux/selectors/records';
import {
  isClocking,
  isCorrection,
  type OutboxEntry,
} from '../../redux/types/outbox';
import { backoffMs, createTimer } from '../clock';
import type { Context } from '../context';
import { requireAccount } from '../session/signed-in';
import { deliver } from './deliver';
import type { OutboxStorage } from './outbox-storage';
import { isCheckInFor, subjectOf } from './subject';
import { isSuperseded } from './superseded';

/** After these the entry shows as failed, though it is still tried. */
const RETRIES = 3;
const MAX_CLOCKING_WAIT_MS = 15_000;
/** Longer, because each try may send megabytes. */
const MAX_WAIT_MS = 5 * MINUTE_MS;
const REREAD_AFTER_MS = 1000;

/** Decides which outbox entry is sent next, and retries those that fail. */
export interface OutboxSender {
  /** Sends whatever may go now. */
  sendNext: () => void;
  /** Resets an entry's count of failures, and sends it again. */
  retry: (id: string) => void;
  retryAll: () => void;
  /** Resolves once nothing is on its way, and nothing more can go without waiting. */
  settled: () => Promise<void>;
  /**
   * For after a sync. Removes the entries whose records it brought or made needless, and
   * gives the failed ones a try, since the server is answering. Reads storage again if its last read failed.
   */
  reconcile: () => Promise<void>;
  stop: () => void;
}

export function createOutboxSender(
  context: Context,
  outboxStorage: OutboxStorage,
  onRefused: () => void,
): OutboxSender {
  const { store, clock, api, report } = context;
  const reread = createTimer(clock);
  const sending = new Map<string, OutboxEntry>();
  const tries = new Set<Promise<void>>();
  const backingOff = new Map<string, () => void>();

  const entries = (): readonly OutboxEntry[] => selectOutbox(store.getState());

  const failedIds = (): string[] =>
    entries()
      .map(({ id }) => id)
      .filter(id => selectOutboxStatus(store.getState(), id) === 'failed');

  function isReady(
    entry: OutboxEntry,
    place: number,
    all: readonly OutboxEntry[],
  ): boolean {
    const blocks = (other: OutboxEntry, otherPlace: number): boolean =>
      // A refused check-in holds up nothing: the agency should see both attempts.
      !other.refusal &&
      (isCheckInFor(entry, other) ||
        (otherPlace < place && subjectOf(other) === subjectOf(entry)));
    return (
      selectOutboxStatus(store.getState(), entry.id) === 'waiting' &&
      !all.some(blocks)
    );
  }

  function sendNext(): void {
    const next = entries().find(isReady);
    const connected = api.canSendOutbox() && selectIsOnline(store.getState());
    if (!next || !connected || outboxStorage.mayHaveUnreadEntries()) {
      return;
    }
    // One at a time, except that a check-in never waits behind a long upload.
    const busy = [...sending.values()].some(
      other => isClocking(other) || !isClocking(next),
    );
    if (!busy) {
      const attempt: Promise<void> = send(next)
        .catch(report)
        .finally(() => tries.delete(attempt));
      tries.add(attempt);
    }
  }

  function resume(id: string, failures: number): void {
    backingOff.get(id)?.();
    backingOff.delete(id);
    store.dispatch(deliveryChanged({ id, ...UNTRIED, failures }));
    sendNext();
  }

  function backOff(entry: OutboxEntry, failures: number): void {
    const { id } = entry;
    const status = failures > RETRIES ? 'failed' : 'retrying';
    store.dispatch(deliveryChanged({ id, status, failures }));
    const longestMs = isClocking(entry) ? MAX_CLOCKING_WAIT_MS : MAX_WAIT_MS;
    backingOff.set(
      id,
      clock.after(backoffMs(clock, failures, longestMs), () =>
        resume(id, failures),
      ),
    );
    sendNext();
  }

  async function send(entry: OutboxEntry): Promise<void> {
    const { id } = entry;
    sending.set(id, entry);
    store.dispatch(deliveryChanged({ id, status: 'sending', progress: 0 }));
    const outcome = await deliver(context, outboxStorage, entry).finally(() =>
      sending.delete(id),
    );

    const { failures } = selectDelivery(store.getState(), id);
    if (outcome === 'failed' && api.canSendOutbox()) {
      backOff(entry, failures + 1);
    } else if (outcome === 'refused') {
      resume(id, 0);
      onRefused();
    } else {
      resume(id, failures);
    }
  }

  function retry(id: string): void {
    if (!sending.has(id)) {
      resume(id, 0);
    }
  }

  async function reconcile(): Promise<void> {
    const userId = requireAccount(store).profile.id;
    await outboxStorage.retryLoad(userId);
    if (outboxStorage.mayHaveUnreadEntries()) {
      reread.set(REREAD_AFTER_MS, () => reconcile().catch(report));
    }
    const { attendance, expenses, documents, formResponses } =
      store.getState().cache;
    const lists = [attendance, expenses, documents, formResponses];
    const hasArrived = (entry: OutboxEntry): boolean =>
      lists.some(list => list[entry.id]) && !isCorrection(entry);
    const timesheets = selectTimesheets(store.getState());
    await Promise.all(
      entries()
        .filter(entry => hasArrived(entry) || isSuperseded(entry, timesheets))
        .map(entry => outboxStorage.removeAccepted(userId, entry)),
    );
    for (const id of failedIds()) {
      resume(id, selectDelivery(store.getState(), id).failures);
    }
    sendNext();
  }

  return {
    sendNext,
    retry,
    reconcile,

    retryAll() {
      [...backingOff.keys()].forEach(retry);
      sendNext();
    },

    async settled() {
      while (tries.size > 0) {
        await Promise.all(tries);
      }
    },

    stop() {
      backingOff.forEach(cancel => cancel());
      backingOff.clear();
      reread.cancel();
    },
  };
}
