import { callsForSync, eventFor } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { LISTENING_CONNECTIONS } from '../../platform/admission/admission';
import type { Context } from '../../platform/context';
import { unwrapped } from '../../platform/db/errors';
import { checkForRestore } from '../../platform/history/position-file';
import type { Signal } from '../../platform/signals/signal';
import { sessions } from '../accounts/tables';
import { notificationJson } from '../notifications/records';
import { notifications } from '../notifications/tables';
import { watchChanges } from './change-watch';
import { groupPhonesBy, type Phone } from './phone-groups';
import { CLOSE } from './phone-socket';
import { createSyncQueue } from './sync-queue';

const DELIVERY_BATCH = 200;
/** With this many of the pool's connections in use, or this many syncs in line, phones are told to sync more slowly. */
const BUSY = { connections: LISTENING_CONNECTIONS + 3, syncs: 5 };

interface SocketRegistry {
  add: (phone: Phone) => Promise<void>;
  remove: (phone: Phone) => void;
  onSignal: (signal: Signal) => void;
  catchUp: () => Promise<void>;
  stop: () => void;
}

/** Passes signals and changes on to the phones that are connected to this process. */
export function createSocketRegistry(context: Context): SocketRegistry {
  const { db, pool, admission, log } = context;
  const ids = sql`any(${sql.placeholder('ids')})`;
  const readSessions = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(sql`${sessions.id} = ${ids}`)
    .prepare('live_sessions');
  const readNotifications = db
    .select({ record: notificationJson })
    .from(notifications)
    .where(sql`${notifications.id} = ${ids}`)
    .orderBy(
      sql`array_position(${sql.placeholder('ids')}, ${notifications.id})`,
    )
    .prepare('notifications_to_deliver');

  const byAgency = groupPhonesBy('agencyId');
  const byTalent = groupPhonesBy('talentId');
  const { phonesOf } = byTalent;
  const syncs = createSyncQueue(
    () =>
      pool.totalCount - pool.idleCount >= BUSY.connections ||
      admission.crowdSize() >= BUSY.syncs,
  );
  const watch = watchChanges(context, {
    agencyIds: byAgency.ids,
    onAgencyChanged: id => syncs.add(id, byAgency.phonesOf(id)),
    onPersonChanged: id => syncs.add('own records', phonesOf(id)),
  });
  const waiting: Extract<Signal, { type: 'notified' }>[] = [];
  let delivering = false;

  /** Hangs up on the phones whose sessions have ended, and gives the others. */
  async function closeEnded(phones: Phone[]): Promise<Phone[]> {
    const rows = await readSessions.execute({
      ids: phones.map(phone => phone.sessionId),
    });
    const live = new Set(rows.map(row => row.id));
    phones
      .filter(phone => !live.has(phone.sessionId))
      .forEach(phone => phone.close(CLOSE.unauthenticated));
    return phones.filter(phone => live.has(phone.sessionId));
  }

  async function deliver(batch: typeof waiting): Promise<void> {
    try {
      const rows = await readNotifications.execute({
        ids: batch.map(signal => signal.notificationId),
      });
      for (const { record } of rows) {
        const event = eventFor(record);
        for (const phone of phonesOf(record.talentId)) {
          phone.send(event);
          if (callsForSync(event)) {
            syncs.remove(phone);
          }
        }
      }
    } catch (error) {
      log.warn({ err: unwrapped(error) }, 'events could not be delivered');
      // A phone that reconnects fetches them for itself.
      batch
        .flatMap(signal => phonesOf(signal.talentId))
        .forEach(phone => phone.close(CLOSE.tryAgain));
    }
  }

  /** One batch at a time, so that events keep the order of their commits. */
  async function deliverWaiting(): Promise<void> {
    delivering = true;
    while (waiting.length > 0) {
      await deliver(waiting.splice(0, DELIVERY_BATCH));
    }
    delivering = false;
  }

  return {
    async add(phone) {
      [byAgency, byTalent].forEach(phones => phones.add(phone));
      await watch.cover();
      // The session may have ended between the check of its token and now.
      if ((await closeEnded([phone])).length > 0) {
        // It tells the phone to fetch what it missed, and that it will hear the rest.
        phone.send({ type: 'ready' });
        syncs.remove(phone);
      }
    },
    remove(phone) {
      [byAgency, byTalent, syncs].forEach(phones => phones.remove(phone));
    },
    onSignal(signal) {
      if (signal.type === 'session_ended') {
        phonesOf(signal.talentId)
          .filter(phone => phone.sessionId === signal.sessionId)
          .forEach(phone => phone.close(CLOSE.unauthenticated));
      } else if (phonesOf(signal.talentId).length > 0) {
        waiting.push(signal);
        if (!delivering) {
          deliverWaiting();
        }
      }
    },
    async catchUp() {
      await checkForRestore(context);
      const phones = byAgency.ids().flatMap(byAgency.phonesOf);
      for (const phone of await closeEnded(phones)) {
        syncs.add(phone.agencyId, [phone], 'ready');
      }
    },
    stop: watch.stop,
  };
}
