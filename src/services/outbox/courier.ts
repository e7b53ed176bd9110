import { deliveryChanged, UNTRIED } from '../../redux/reducers/outbox';
import { selectIsOnline } from '../../redux/selectors/connection';
import {
  selectDelivery,
  selectOutbox,
  selectOutboxStatus,
} from '../../redux/selectors/outbox';
import { selectAttendance } from '../../redux/selectors/records';
import { isClocking, type OutboxEntry } from '../../redux/types/outbox';
import { backoffMs } from '../clock';
import type { Context } from '../context';
import { requireAccount } from '../session/signed-in';
import { deliver } from './deliver';
import type { Ledger } from './ledger';

export const RETRIES = 3;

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

export function createCourier(
  context: Context,
  ledger: Ledger,
  onRefused: () => void,
): Courier {
  const { store, clock, api, report } = context;
  const sending = new Map<string, OutboxEntry>();
  const backingOff = new Map<string, () => void>();

  const entries = (): readonly OutboxEntry[] => selectOutbox(store.getState());

  /** A refused check-in holds up nothing: the agency should see both attempts. */
  function awaitsCheckIn(shiftId: string): boolean {
    const recorded = (): boolean =>
      selectAttendance(store.getState()).some(each => each.shiftId === shiftId);
    return (
      entries().some(
        each =>
          each.kind === 'check_in' && each.shiftId === shiftId && !each.refusal,
      ) ||
      (!ledger.isWhole() && !recorded())
    );
  }

  function isReady(entry: OutboxEntry): boolean {
    return (
      selectOutboxStatus(store.getState(), entry.id) === 'waiting' &&
      !(entry.kind === 'check_out' && awaitsCheckIn(entry.shiftId))
    );
  }

  function dispatch(): void {
    const next = entries().find(isReady);
    if (!next || !api.tokens() || !selectIsOnline(store.getState())) {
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

  return {
    dispatch,
    retry,

    retryAll() {
      entries()
        .filter(
          ({ id }) => selectOutboxStatus(store.getState(), id) === 'failed',
        )
        .forEach(({ id }) => retry(id));
      dispatch();
    },

    async reconcile() {
      const userId = requireAccount(store).profile.id;
      if (!ledger.isWhole()) {
        await ledger.load(userId);
      }
      const { attendance, expenses, documents, formResponses } =
        store.getState().cache;
      const lists = [attendance, expenses, documents, formResponses];
      await Promise.all(
        entries()
          .filter(({ id }) => lists.some(list => list[id]))
          .map(({ id }) => ledger.settle(userId, id)),
      );
      dispatch();
    },

    stop() {
      backingOff.forEach(cancel => cancel());
      backingOff.clear();
    },
  };
}
