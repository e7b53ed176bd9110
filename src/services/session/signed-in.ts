import { wordRefusal } from '@callmark/contract';
import { selectLanguage } from '../../redux/selectors/preferences';
import { selectAgency, selectProfile } from '../../redux/selectors/session';
import type { AppStore } from '../../redux/store/store';
import type { Account } from '../../redux/types/cache';
import { RefusalError } from '../api/errors';

export function requireAccount(store: AppStore): Account {
  const state = store.getState();
  const agency = selectAgency(state);
  const profile = selectProfile(state);
  if (!agency || !profile) {
    throw new RefusalError(
      wordRefusal('unauthenticated', selectLanguage(state)),
    );
  }
  return { agency, profile };
}

/** Ask again after every await: somebody else may have signed in meanwhile. */
export function isCurrentUser(store: AppStore, userId: string): boolean {
  return selectProfile(store.getState())?.id === userId;
}
