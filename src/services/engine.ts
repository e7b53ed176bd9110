import { selectLanguage } from '../redux/selectors/preferences';
import { createBackground } from './background/background';
import { type AccountCommands, createAccount } from './commands/account';
import { watchConnection } from './connection/connection';
import type { Context } from './context';
import { createDrafts, type Drafts } from './drafts/drafts';
import { type Alerts, createAlerts } from './inbox/alerts';
import { raiseBanners } from './inbox/banners';
import { createInbox, type Inbox } from './inbox/inbox';
import { createMedia, type MediaLoader } from './media/media';
import { createOfflineFiles } from './media/offline-files';
import { createOutbox, type Outbox } from './outbox/outbox';
import { createOutboxSender } from './outbox/outbox-sender';
import { createOutboxStorage } from './outbox/outbox-storage';
import { readPhoneLanguage } from './preferences/preferences';
import { createRealtime } from './realtime/realtime';
import { createReminders } from './reminders/reminders';
import { createSession, type SessionCommands } from './session/session';
import { createSessionManager } from './session/session-manager';
import { createUnlock, type Unlock } from './session/unlock';
import { sweepFiles } from './storage/kept-files';
import { createSync, type Sync } from './sync/sync';
import { watch } from './watch';

export interface Engine {
  /** Reads what is stored, restores or locks the session, and begins syncing. */
  start: () => Promise<void>;
  /** Stopping is final. To start again, create new services. */
  stop: () => void;
  /** For when the system gives the started app time. Never rejects. */
  runInBackground: () => Promise<void>;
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

/** Creates the services that run in the background, and the events that trigger them. */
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
  const offlineFiles = createOfflineFiles(context);
  const reminders = createReminders(context);
  const drafts = createDrafts(context);
  const outboxStorage = createOutboxStorage(context);
  const sender = createOutboxSender(context, outboxStorage, sync.refresh);
  const inbox = createInbox(context, sync);
  const background = createBackground(context, {
    sender,
    sync,
    updateReminders: reminders.update,
  });
  const realtime = createRealtime(context, {
    onEvent: inbox.receive,
    onMissedEvents: sync.refresh,
  });
  const sessionManager = createSessionManager(context, {
    load: userId =>
      Promise.all([outboxStorage.load(userId), drafts.load(userId)]),
    onOpened() {
      alerts.forgetRegistration();
      background.onSessionOpened();
      (stopped ? api.close : catchUp)();
    },
    async onEnded() {
      stopNetworkWork();
      media.clear();
      device.files.clearOpened().catch(report);
      await reminders.clear();
    },
  });
  const unlock = createUnlock(context, sessionManager);

  /** On sign-in, launch, foreground and reconnect. */
  function catchUp(): void {
    sender.retryAll();
    sender.reconcile().catch(report);
    void sync.refresh();
    if (!device.lifecycle.isInBackground()) {
      realtime.connect();
    }
    sessionManager.sendLogouts();
  }

  function afterSync(): void {
    const followUps = [
      sender.reconcile,
      drafts.tidy,
      offlineFiles.update,
      inbox.sendReads,
      alerts.register,
      account.sendLanguage,
      reminders.update,
      background.prepare,
    ];
    followUps.forEach(followUp => followUp().catch(report));
  }

  function stopNetworkWork(): void {
    realtime.disconnect();
    sender.stop();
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
      raiseBanners(context),
      offlineFiles.follow(),
      reminders.follow(),
      background.follow(),
      watch(store, selectLanguage, () => account.sendLanguage().catch(report)),
      device.lifecycle.onChange(onLifecycle),
      ...(device.push ? [device.push.onMessage(inbox.receive)] : []),
    ];
    await sessionManager.restore();
  }

  return {
    start: () => (starting ??= start()),
    stop() {
      stopped = true;
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      api.close();
      stopNetworkWork();
      void flush();
    },
    runInBackground: background.run,
    session: createSession(context, sessionManager),
    outbox: createOutbox(context, { outboxStorage, sender, drafts }),
    unlock,
    account,
    sync,
    drafts,
    inbox,
    alerts,
    media,
  };
}
