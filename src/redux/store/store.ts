import {
  configureStore,
  type Reducer,
  type StateFromReducersMapObject,
  type Store,
} from '@reduxjs/toolkit';
import {
  type PersistConfig,
  persistReducer,
  persistStore,
} from 'redux-persist';
import type { KeyValueStorage } from '../../device/storage';
import { agenciesReducer } from '../reducers/agencies';
import { bannerReducer } from '../reducers/banner';
import { cacheReducer } from '../reducers/cache';
import { connectionReducer } from '../reducers/connection';
import { draftsReducer } from '../reducers/drafts';
import { outboxReducer } from '../reducers/outbox';
import { phoneReducer } from '../reducers/phone';
import { preferencesReducer } from '../reducers/preferences';
import { sessionReducer } from '../reducers/session';
import { createCacheStorage } from './cache-storage';
import { CACHE_VERSION, migrateCache } from './cache-version';
import { createPreferenceStorage } from './preference-storage';

const reducers = {
  session: sessionReducer,
  agencies: agenciesReducer,
  preferences: preferencesReducer,
  phone: phoneReducer,
  connection: connectionReducer,
  cache: cacheReducer,
  outbox: outboxReducer,
  drafts: draftsReducer,
  banner: bannerReducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;
export type AppStore = Store<RootState>;

export interface PersistedStore {
  store: AppStore;
  /** Settles once the cache and preferences have been read. */
  rehydrated: Promise<void>;
  /** Writes now. True once storage has confirmed the cache as it stands. */
  flush: () => Promise<boolean>;
}

function persisted<State>(
  reducer: Reducer<State>,
  options: PersistConfig<State>,
): Reducer<State> {
  const config = {
    ...options,

    keyPrefix: '',
    // By default a slow read counts as an empty one, and is then overwritten.
    timeout: 0,
    serialize: false,
    deserialize: false,
  };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}

/**
 * Subscribers hear of a sync's page through `queueNotification`, or with the next action if that
 * comes sooner. So reading a page and drawing it are two tasks, with room for a tap between them.
 */
export function createAppStore(
  storage: KeyValueStorage,
  queueNotification: (notify: () => void) => void,
): PersistedStore {
  const cacheStorage = createCacheStorage(storage);
  const store = configureStore({
    reducer: {
      ...reducers,
      preferences: persisted<RootState['preferences']>(preferencesReducer, {
        key: 'preferences',
        storage: createPreferenceStorage(storage),
      }),
      cache: persisted<RootState['cache']>(cacheReducer, {
        key: 'cache',
        storage: cacheStorage,
        version: CACHE_VERSION,
        migrate: migrateCache,
        blacklist: ['answered', 'deleted'],
      }),
    },
    // Both checks walk every cached record on every action.
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }),
    enhancers: defaults =>
      defaults({ autoBatch: { type: 'callback', queueNotification } }),
  });

  const persistor = persistStore(store);
  return {
    store,
    rehydrated: new Promise(resolve => {
      persistor.subscribe(() => {
        if (persistor.getState().bootstrapped) {
          resolve();
        }
      });
    }),
    async flush() {
      await persistor.flush();
      return cacheStorage.catchUp();
    },
  };
}
