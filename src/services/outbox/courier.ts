import { deliveryChanged, UNTRIED } from '../../redux/reducers/outbox';
import { selectIsOnline } from '../../redux/selectors/connection';
import {
  selectDelivery,
  selectOutbox,
  selectOutboxStatus,
} from '../../redux/selectors/outbox';
import {
  isClocking,
  isCorrection,
  type OutboxEntry,
} from '../../redux/types/outbox';
import { backoffMs, createTimer } from '../clock';
import type { Context } from '../context';
import { requireAccount } from '../session/signed-in';
import { deliver } from './deliver';
import type { Ledger } from './ledger';
import { subjectOf } from './subject';

export const RETRIES = 3;
const REREAD_AFTER_MS = 1000;

/** Decides what is sent when. */
export interface Courier {
  /** Sends whatever may go now. */
  dispatch: () => void;
  /** Gives an entry its tries afresh. */
  retry: (id: string) => void;
  retryAll: () => void;
  /** Lets go of entries whose records a sync has brought, and looks for unread ones. */
  reconcile: () => Promise<void>;
  stop: () => void;
}

function isCheckInFor(entry: OutboxEntry, other: OutboxEntry): boolean {
  return (
    entry.kind === 'check_out' &&
    other.kind === 'check_in' &&
    other.shiftId === entry.shiftId
  );
}

export function createCourier(
  context: Context,
  ledger: Ledger,
  onRefused: () => void,
): Courier {
  const { store, clock, api, report } = context;
  const reread = createTimer(clock);
  const sending = new Map<string, OutboxEntry>();
  const backingOff = new Map<string, () => void>();

  const entries = (): readonly OutboxEntry[] => selectOutbox(store.getState());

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

  function dispatch(): void {
    const next = entries().find(isReady);
    const connected = api.tokens() && selectIsOnline(store.getState());
    if (!next || !connected || ledger.isInDoubt()) {
      return;
    }
    // One at a time, except that a check-in never waits behind a long upload.
    const busy = [...sending.values()].some(
      other => isClocking(other) || !isClocking(next),
    );
    if (!busy) {
      send(next).catch(report);
    }
  }

  function resume(id: string, failures: number): void {
    backingOff.get(id)?.();
    backingOff.delete(id);
    store.dispatch(deliveryChanged({ id, ...UNTRIED, failures }));
    dispatch();
  }

  function backOff(id: string, failures: number): void {
    const status = failures > RETRIES ? 'failed' : 'retrying';
    store.dispatch(deliveryChanged({ id, status, failures }));
    if (status === 'retrying') {
      const waitMs = backoffMs(clock, failures);
      backingOff.set(
        id,
        clock.after(waitMs, () => resume(id, failures)),
      );
    }
    dispatch();
  }

  async function send(entry: OutboxEntry): Promise<void> {
    const { id } = entry;
    sending.set(id, entry);
    store.dispatch(deliveryChanged({ id, status: 'sending', progress: 0 }));
    const outcome = await deliver(context, ledger, entry).finally(() =>
      sending.delete(id),
    );

    const { failures } = selectDelivery(store.getState(), id);
    if (outcome === 'failed' && api.tokens()) {
      backOff(id, failures + 1);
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
    await ledger.loadRest(userId);
    if (ledger.isInDoubt()) {
      reread.set(REREAD_AFTER_MS, () => reconcile().catch(report));
    }
    const { attendance, expenses, documents, formResponses } =
      store.getState().cache;
    const lists = [attendance, expenses, documents, formResponses];
    await Promise.all(
      entries()
        .filter(({ id }) => lists.some(list => list[id]))
        .filter(entry => !isCorrection(entry))
        .map(entry => ledger.settle(userId, entry)),
    );
    dispatch();
  }

  return {
    dispatch,
    retry,
    reconcile,

    retryAll() {
      entries()
        .filter(
          ({ id }) => selectOutboxStatus(store.getState(), id) === 'failed',
        )
        .forEach(({ id }) => retry(id));
      dispatch();
    },

    stop() {
      backingOff.forEach(cancel => cancel());
      backingOff.clear();
      reread.cancel();
    },
  };
}
