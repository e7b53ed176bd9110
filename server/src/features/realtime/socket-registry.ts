import { eventFor } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { unwrapped } from '../../platform/db/errors';
import type { Signal } from '../../platform/signals/signal';
import { sessions } from '../accounts/tables';
import { notificationJson } from '../notifications/records';
import { notifications } from '../notifications/tables';
import { CLOSE, type PhoneSocket } from './phone-socket';

const DELIVERY_BATCH = 200;

interface Phone extends PhoneSocket {
  talentId: string;
  sessionId: string;
}

interface SocketRegistry {
  add: (phone: Phone) => Promise<void>;
  remove: (phone: Phone) => void;
  onSignal: (signal: Signal) => void;
  catchUp: () => Promise<void>;
}

/** Passes signals on to the phones that are connected to this process. */
export function createSocketRegistry({ db, log }: Context): SocketRegistry {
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

  const phonesByTalent = new Map<string, Phone[]>();
  const phonesOf = (talentId: string): Phone[] =>
    phonesByTalent.get(talentId) ?? [];
  const waiting: Extract<Signal, { type: 'notified' }>[] = [];
  let delivering = false;

  /** `ready` tells a phone to fetch what it missed, and that it will hear the rest. */
  async function sendReady(phones: Phone[]): Promise<void> {
    const rows = await readSessions.execute({
      ids: phones.map(phone => phone.sessionId),
    });
    const live = new Set(rows.map(row => row.id));
    for (const phone of phones) {
      if (live.has(phone.sessionId)) {
        phone.send({ type: 'ready' });
      } else {
        phone.close(CLOSE.unauthenticated);
      }
    }
  }

  async function deliver(batch: typeof waiting): Promise<void> {
    try {
      const rows = await readNotifications.execute({
        ids: batch.map(signal => signal.notificationId),
      });
      for (const { record } of rows) {
        phonesOf(record.talentId).forEach(phone =>
          phone.send(eventFor(record)),
        );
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
    add(phone) {
      phonesByTalent.set(phone.talentId, [...phonesOf(phone.talentId), phone]);
      // The session may have ended between the check of its token and now.
      return sendReady([phone]);
    },
    remove(phone) {
      const others = phonesOf(phone.talentId).filter(each => each !== phone);
      if (others.length > 0) {
        phonesByTalent.set(phone.talentId, others);
      } else {
        phonesByTalent.delete(phone.talentId);
      }
    },
    onSignal(signal) {
      if (signal.type === 'session_ended') {
        phonesOf(signal.talentId)
          .filter(phone => phone.sessionId === signal.sessionId)
          .forEach(phone => phone.close(CLOSE.unauthenticated));
      } else if (signal.type === 'outdated') {
        phonesOf(signal.talentId).forEach(phone =>
          phone.send({ type: 'ready' }),
        );
      } else if (phonesByTalent.has(signal.talentId)) {
        waiting.push(signal);
        if (!delivering) {
          deliverWaiting();
        }
      }
    },
    catchUp: () => sendReady([...phonesByTalent.values()].flat()),
  };
}
