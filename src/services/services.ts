import type { Device } from '../device/device';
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
import { createEngine, type Engine } from './engine';
import {
  createPreferences,
  type PreferenceSetters,
  readPhoneLanguage,
} from './preferences/preferences';

/** All that a screen can do. What it shows, it reads from the store. */
export interface Services extends Engine {
  store: AppStore;
  device: Device;
  clock: Clock;
  bookings: Bookings;
  documents: Documents;
  expenses: Expenses;
  statements: Statements;
  availability: Availability;
  preferences: PreferenceSetters;
}

export function createServices(device: Device, clock = systemClock): Services {
  const { store, rehydrated, flush } = createAppStore(device.storage);
  const context: Context = {
    device,
    clock,
    store,
    flush,
    api: createApi({ device, store, clock }),
    report(error) {
      if (!isExpected(error)) {
        device.crashReports.report(error);
      }
    },
  };
  readPhoneLanguage(context);

  const engine = createEngine(context, rehydrated);
  device.backgroundRuns.setTask(() =>
    engine.start().then(engine.runInBackground).catch(context.report),
  );
  return {
    ...engine,
    store,
    device,
    clock,
    bookings: createBookings(context, engine.sync),
    documents: createDocuments(context, engine.sync, engine.outbox),
    expenses: createExpenses(context, engine.sync, engine.outbox),
    statements: createStatements(context),
    availability: createAvailability(context, engine.sync),
    preferences: createPreferences(context),
  };
}
