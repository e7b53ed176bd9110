import type { Device } from '../../device/device';
import type { Tapped } from '../../device/local-notifications';
import type { Slot } from '../../device/slots';
import { agenciesChanged } from '../../redux/reducers/agencies';
import { selectProfile } from '../../redux/selectors/session';
import type { AppStore } from '../../redux/store/store';
import type { SessionManager } from '../session/session-manager';
import { isInUse } from '../session/session-storage';
import { watch } from '../watch';
import { linkStores } from './link-stores';
import { storageOf } from './slot-storage';

const SHOWN_KEY = 'shown-slot';

type Question = () => Promise<boolean>;

/** What runs in one slot, whether or not it is on the screen. */
export interface Occupant {
  slot: Slot;
  store: AppStore;
  rehydrated: Promise<void>;
  sessionManager: SessionManager;
  /** Restores or locks the session, and begins syncing. Only the first call does anything. */
  start: () => Promise<void>;
  stop: () => void;
  runInBackground: () => Promise<void>;
  takeTap: (tapped: Tapped) => void;
}

export interface Slots<Each extends Occupant = Occupant> {
  start: () => Promise<void>;
  stop: () => void;
  /** The second slot has an occupant only once it is needed. */
  all: () => Each[];
  /** Resolves once the slot's occupant has started. */
  open: (slot: Slot) => Promise<Each>;
  show: (slot: Slot, arrival?: 'signedIn') => Promise<void>;
  /** Shows the slot unless the person chooses to stay with something unsaved. Answers whether it did. */
  switchTo: (slot: Slot) => Promise<boolean>;
  /** Has `switchTo` ask first, until the returned function is called. */
  askBeforeSwitching: (ask: Question) => () => void;
  shown: () => Each;
  onShow: (listener: () => void) => () => void;
}

export function createSlots<Each extends Occupant>(
  { storage, crashReports, notifications }: Device,
  create: (slot: Slot) => Each,
): Slots<Each> {
  const occupants = new Map<Slot, Each>();
  const listeners = new Set<() => void>();
  const questions = new Set<Question>();
  const subscriptions: (() => void)[] = [];
  let shownSlot: Slot = 'first';
  let starting: Promise<void> | undefined;
  let linking: Promise<void> | undefined;
  let stopped = false;

  const all = (): Each[] => [...occupants.values()];
  const shown = (): Each => occupantOf(shownSlot);

  function occupantOf(slot: Slot): Each {
    let occupant = occupants.get(slot);
    if (!occupant) {
      occupant = create(slot);
      occupants.set(slot, occupant);
      const { store } = occupant;
      store.dispatch(agenciesChanged({ slot, shown: slot === shownSlot }));
      subscriptions.push(
        watch(store, state => selectProfile(state)?.id, identify),
      );
    }
    return occupant;
  }

  function identify(): void {
    crashReports.identify(selectProfile(shown().store.getState())?.id ?? null);
  }

  async function link(): Promise<void> {
    const [first, second] = [occupantOf('first'), occupantOf('second')];
    await Promise.all([first.rehydrated, second.rehydrated]);
    subscriptions.push(...linkStores(first.store, second.store));
  }

  async function open(slot: Slot): Promise<Each> {
    if (slot === 'second') {
      await (linking ??= link());
    }
    await occupantOf(slot).start();
    return occupantOf(slot);
  }

  function putOnScreen(slot: Slot): void {
    shownSlot = slot;
    for (const each of all()) {
      each.store.dispatch(agenciesChanged({ shown: each.slot === slot }));
    }
    identify();
    listeners.forEach(listener => listener());
  }

  const show: Slots['show'] = async (slot, arrival) => {
    const { store } = await open(slot);
    const switches = slot !== shownSlot;
    if (arrival || switches) {
      store.dispatch(agenciesChanged({ arrival: arrival ?? 'switched' }));
    }
    if (switches) {
      putOnScreen(slot);
      // On a full phone, the next launch merely opens at the other agency.
      storage.setItem(SHOWN_KEY, slot).catch(() => {});
    }
  };

  async function switchTo(slot: Slot): Promise<boolean> {
    const ask = [...questions].pop();
    if (slot !== shownSlot && ask && !(await ask())) {
      return false;
    }
    await show(slot);
    return true;
  }

  async function onTap(tapped: Tapped): Promise<void> {
    if (await switchTo(tapped.slot)) {
      occupantOf(tapped.slot).takeTap(tapped);
    }
  }

  async function start(): Promise<void> {
    if ((await isInUse(storageOf('second', storage))) && !stopped) {
      const [firstInUse, last] = await Promise.all([
        isInUse(storageOf('first', storage)),
        storage.getItem(SHOWN_KEY).catch(() => null),
        (linking ??= link()),
      ]);
      putOnScreen(firstInUse && last !== 'second' ? 'first' : 'second');
    }
    await Promise.all(all().map(each => each.start()));
    if (!stopped) {
      subscriptions.push(notifications.onOpen(onTap));
    }
  }

  return {
    all,
    open,
    show,
    switchTo,
    askBeforeSwitching(ask) {
      questions.add(ask);
      return () => questions.delete(ask);
    },
    shown,
    start: () => (starting ??= start()),
    stop() {
      stopped = true;
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      all().forEach(each => each.stop());
    },
    onShow(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
