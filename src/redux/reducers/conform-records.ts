import {
  agencySchema,
  conformTo,
  type ListName,
  memoize,
  profileSchema,
  SYNCED_SCHEMAS,
} from '@callmark/contract';
import type { AnyRecord } from '../types/cache';

// Every record passes through one of these on its way into the cache, so that
// screens can trust its type whichever release wrote it.

export const conformAgency = conformTo(agencySchema);
export const conformProfile = conformTo(profileSchema);
export const conformerOf = memoize((list: ListName) =>
  conformTo<AnyRecord>(SYNCED_SCHEMAS[list]),
);
