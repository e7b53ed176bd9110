import { LIST_NAMES } from '@callmark/contract';
import type { PersistedState } from 'redux-persist';
import {
  conformAgency,
  conformerOf,
  conformProfile,
} from '../reducers/conform-records';
import type { AnyRecord, CacheState } from '../types/cache';

/** Raise this when a synced schema changes. A test fails until you do. */
export const CACHE_VERSION = 2;

type StoredCache = NonNullable<PersistedState> & Partial<CacheState>;

/**
 * Keeps another version's records, so that the next shift and its check-in work
 * with no signal. It drops the sync mark, so that the next sync fetches them all again.
 */
export async function migrateCache(
  stored: StoredCache | undefined,
): Promise<StoredCache | undefined> {
  if (!stored || stored._persist?.version === CACHE_VERSION) {
    return stored;
  }
  const lists = LIST_NAMES.map(name => {
    const records = Object.values<AnyRecord>(stored[name] ?? {}).map(
      conformerOf(name),
    );
    return [
      name,
      Object.fromEntries(records.map(record => [record.id, record])),
    ];
  });
  return {
    ...stored,
    ...Object.fromEntries(lists),
    agency: stored.agency && conformAgency(stored.agency),
    profile: stored.profile && conformProfile(stored.profile),
    asOf: null,
  };
}
