import type { Device } from '../device/device';
import { otherThan, type Slot } from '../device/slots';
import { agenciesChanged } from '../redux/reducers/agencies';
import { type AppStore, createAppStore } from '../redux/store/store';
import { createApi } from './api/api';
import { isExpected } from './api/errors';
import { type Clock, systemClock } from './clock';
import { type Availability, createAvailability } from './commands/availability';
import { type Bookings, createBookings } from './commands/bookings';
import { createDocuments, type Documents } from './commands/documents';
import { createExpenses, type Expenses } from './commands/expenses';
import { createStatements, type Statements } from './commands/statements';
import type { Context } from './context';
import { createEngine, type EngineServices } from './engine';
import {
  createPreferences,
  type PreferenceSetters,
  readPhoneLanguage,
} from './preferences/preferences';
import { createSharedVault } from './session/shared-vault';
import { createLogouts } from './session/logouts';
import { storageOf } from './slots/slot-storage';
import { createSlots, type Occupant, type Slots } from './slots/slots';
import { createUnsentWork, type UnsentWork } from './unsent/unsent-work';

interface Agencies {
  /** The services of the agency that is on the screen. */
  shown: () => Services;
  onShow: (listener: () => void) => () => void;
  /** Shows the other agency or, where there is none, the sign-in that adds one. It needs no network. */
  showOther: () => Promise<unknown>;
  askBeforeSwitching: Slots['askBeforeSwitching'];
  /** The person has been told which agency they have come to. */
  noteGreeted: () => void;
}

/**
 * All that a screen can do at one agency. What it shows, it reads from the store.
 * Each agency has its own store and API client, so nothing of one reaches the other's server.
 */
export interface Services extends EngineServices {
  /** Reads what is stored, restores or locks each agency's session, and begins syncing. */
  start: () => Promise<void>;
  /** Stops every agency, for good. To start again, create new services. */
  stop: () => void;
  agencies: Agencies;
  store: AppStore;
  device: Device;
  clock: Clock;
  bookings: Bookings;
  documents: Documents;
  expenses: Expenses;
  statements: Statements;
  availability: Availability;
  preferences: PreferenceSetters;
  unsentWork: UnsentWork;
}

/** Returns the first agency's services. Their `agencies` lead to the other's. */
export function createServices(device: Device, clock = systemClock): Services {
  const slots = createSlots(device, occupy);
  const shared = {
    slots,
    sharedVault: createSharedVault(device.vault),
    logouts: createLogouts(device.backgroundTokens),
  };

  function report(error: unknown): void {
    if (!isExpected(error)) {
      device.crashReports.report(error);
    }
  }

  function occupy(slot: Slot): Occupant & { services: Services } {
    const { store, rehydrated, flush } = createAppStore(
      storageOf(slot, device.storage),
      notify => clock.after(0, notify),
    );
    const api = createApi({ device, store, clock });
    const context: Context = { device, clock, store, flush, api, report };
    readPhoneLanguage(context);

    const engine = createEngine(context, { slot, rehydrated }, shared);
    const { sync, outbox } = engine.services;
    return {
      ...engine,
      services: {
        ...engine.services,
        start: slots.start,
        stop: slots.stop,
        agencies: {
          shown: () => slots.shown().services,
          onShow: slots.onShow,
          showOther: () => slots.switchTo(otherThan(slot)),
          askBeforeSwitching: slots.askBeforeSwitching,
          noteGreeted: () => store.dispatch(agenciesChanged({ arrival: null })),
        },
        store,
        device,
        clock,
        bookings: createBookings(context, sync),
        documents: createDocuments(context, sync, outbox),
        expenses: createExpenses(context, sync, outbox),
        statements: createStatements(context),
        availability: createAvailability(context, sync),
        preferences: createPreferences(context),
        unsentWork: createUnsentWork(context),
      },
    };
  }

  async function runInBackground(): Promise<void> {
    await slots.start();
    await Promise.all(slots.all().map(each => each.runInBackground()));
  }

  device.backgroundRuns.setTask(() => runInBackground().catch(report));
  return slots.shown().services;
}
