import { selectUnsentLanguage } from '../redux/selectors/preferences';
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
import type { SharedVault } from './session/shared-vault';
import type { Logouts } from './session/logouts';
import { createSession, type SessionCommands } from './session/session';
import { createSessionManager } from './session/session-manager';
import { createSessionStorage } from './session/session-storage';
import { createUnlock, type Unlock } from './session/unlock';
import { storageOf } from './slots/slot-storage';
import type { Occupant, Slots } from './slots/slots';
import { sweepFiles } from './storage/kept-files';
import { createSync, type Sync } from './sync/sync';
import { watch } from './watch';

export interface EngineServices {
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

/** What the two slots have in common. */
interface Shared {
  slots: Slots;
  sharedVault: SharedVault;
  logouts: Logouts;
}

/** Creates one slot's services that run in the background, and the events that trigger them. */
export function createEngine(
  context: Context,
  { slot, rehydrated }: Pick<Occupant, 'slot' | 'rehydrated'>,
  shared: Shared,
): Occupant & { services: EngineServices } {
  const { slots, sharedVault, logouts } = shared;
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
  const sender = createOutboxSender(context, outboxStorage, () => {
    background.onRefused();
    void sync.refresh();
  });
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
  const sessionStorage = createSessionStorage(
    slot,
    storageOf(slot, device.storage),
    sharedVault,
  );
  const sessionManager = createSessionManager(context, sessionStorage, {
    load: userId =>
      Promise.all([outboxStorage.load(userId), drafts.load(userId)]),
    onOpened() {
      alerts.forgetRegistration();
      background.onSessionOpened();
      (stopped ? api.close : catchUp)();
    },
    onAbandoned: token => logouts.add(token, context),
    async onEnded() {
      stopNetworkWork();
      media.clear();
      device.files.clearOpened().catch(report);
      await reminders.clear();
    },
  });
  const unlock = createUnlock(context, sessionManager, slots);

  /** On sign-in, launch, foreground and reconnect. */
  function catchUp(): void {
    sender.retryAll();
    sender.reconcile().catch(report);
    void sync.refresh();
    if (!device.lifecycle.isInBackground()) {
      realtime.connect();
    }
    void logouts.send(context);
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
      // The second slot may start while a screen holds a file.
      slot === 'first' && sweepFiles(context).catch(report),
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
      watch(store, selectUnsentLanguage, () =>
        account.sendLanguage().catch(report),
      ),
      device.lifecycle.onChange(onLifecycle),
      ...(device.push ? [device.push.onMessage(inbox.receive)] : []),
    ];
    await sessionManager.restore();
    void logouts.send(context);
  }

  return {
    slot,
    store,
    rehydrated,
    sessionManager,
    takeTap: inbox.takeTap,
    start: () => (starting ??= start()),
    stop() {
      stopped = true;
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      api.close();
      stopNetworkWork();
      void flush();
    },
    async runInBackground() {
      await Promise.all([background.run(), logouts.send(context)]);
    },
    services: {
      session: createSession(context, sessionManager, shared),
      outbox: createOutbox(context, { outboxStorage, sender, drafts }),
      unlock,
      account,
      sync,
      drafts,
      inbox,
      alerts,
      media,
    },
  };
}
