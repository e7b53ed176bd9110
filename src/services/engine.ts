import { selectLanguage } from '../redux/selectors/preferences';
import { type AccountCommands, createAccount } from './commands/account';
import { watchConnection } from './connection/connection';
import type { Context } from './context';
import { createDrafts, type Drafts } from './drafts/drafts';
import { type Alerts, createAlerts } from './inbox/alerts';
import { createInbox, type Inbox } from './inbox/inbox';
import { createMedia, type MediaLoader } from './media/media';
import { createCourier } from './outbox/courier';
import { createLedger } from './outbox/ledger';
import { createOutbox, type Outbox } from './outbox/outbox';
import { readPhoneLanguage } from './preferences/preferences';
import { createRealtime } from './realtime/realtime';
import { createReminders } from './reminders/reminders';
import { createSessionKeeper } from './session/keeper';
import { createSession, type SessionCommands } from './session/session';
import { createUnlock, type Unlock } from './session/unlock';
import { sweepFiles } from './storage/kept-files';
import { createSync, type Sync } from './sync/sync';
import { watch } from './watch';

export interface Engine {
  /** Reads what is stored, restores or locks the session, and begins syncing. */
  start: () => Promise<void>;
  /** For good: to start again, create new services. */
  stop: () => void;
  session: SessionCommands;
  unlock: Unlock;
  account: AccountCommands;
  sync: Sync;
  outbox: Outbox;
  drafts: Drafts;
  inbox: Inbox;
  alerts: Alerts;
  media: MediaLoader;
}

/** The services that act unasked, and what sets each of them off. */
export function createEngine(
  context: Context,
  rehydrated: Promise<void>,
): Engine {
  const { device, store, api, flush, report } = context;
  let subscriptions: (() => void)[] = [];
  let starting: Promise<void> | undefined;
  let stopped = false;

  const sync = createSync(context, afterSync);
  const account = createAccount(context);
  const alerts = createAlerts(context);
  const media = createMedia(context);
  const reminders = createReminders(context);
  const drafts = createDrafts(context);
  const ledger = createLedger(context);
  const courier = createCourier(context, ledger, sync.refresh);
  const inbox = createInbox(context, sync);
  const realtime = createRealtime(context, {
    onEvent: inbox.receive,
    onGap: sync.refresh,
  });
  const keeper = createSessionKeeper(context, {
    load: userId => Promise.all([ledger.load(userId), drafts.load(userId)]),
    onOpened() {
      alerts.forgetRegistration();
      (stopped ? api.close : catchUp)();
    },
    async onEnded() {
      rest();
      media.clear();
      await reminders.clear();
    },
  });
  const unlock = createUnlock(context, keeper);

  /** On sign-in, launch, foreground and reconnect. */
  function catchUp(): void {
    courier.retryAll();
    courier.reconcile().catch(report);
    void sync.refresh();
    realtime.connect();
    keeper.sendLogouts();
  }

  function afterSync(): void {
    const chores = [
      courier.reconcile,
      drafts.tidy,
      inbox.sendReads,
      alerts.register,
      account.sendLanguage,
      reminders.update,
    ];
    chores.forEach(chore => chore().catch(report));
  }

  function rest(): void {
    realtime.disconnect();
    courier.stop();
    sync.stop();
  }

  function onLifecycle(phase: 'foreground' | 'background'): void {
    if (phase === 'background') {
      unlock.onBackground();
      void flush();
      return;
    }
    unlock.onForeground();
    readPhoneLanguage(context);
    alerts.readPermission().catch(report);
    catchUp();
  }

  async function start(): Promise<void> {
    await Promise.all([
      rehydrated,
      sweepFiles(context).catch(report),
      alerts.readPermission().catch(report),
    ]);
    if (stopped) {
      return;
    }
    subscriptions = [
      watchConnection(context, catchUp),
      reminders.follow(),
      watch(store, selectLanguage, () => account.sendLanguage().catch(report)),
      device.lifecycle.onChange(onLifecycle),
      ...(device.push ? [device.push.onMessage(inbox.receive)] : []),
    ];
    await keeper.restore();
  }

  return {
    start: () => (starting ??= start()),
    stop() {
      stopped = true;
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      api.close();
      rest();
      void flush();
    },
    session: createSession(context, keeper),
    outbox: createOutbox(context, { ledger, courier, drafts }),
    unlock,
    account,
    sync,
    drafts,
    inbox,
    alerts,
    media,
  };
}
