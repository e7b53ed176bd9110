import pLimit from 'p-limit';
import { draftRemoved, draftsPut } from '../../redux/reducers/drafts';
import { selectDrafts } from '../../redux/selectors/outbox';
import { selectFormResponses } from '../../redux/selectors/records';
import {
  type AnyDraft,
  anyDraftSchema,
  type DraftId,
  draftKey,
  photosOf,
} from '../../redux/types/outbox';
import type { Context } from '../context';
import { isCurrentUser, requireAccount } from '../session/signed-in';
import { draftItemStore } from '../storage/item-store';
import { releaseFiles } from '../storage/kept-files';

export interface Drafts {
  /** In the store at once. Resolves when on disk, and rejects if storage fails. */
  save: (draft: AnyDraft) => Promise<void>;
  discard: (of: DraftId) => Promise<void>;
}

interface DraftService extends Drafts {
  load: (userId: string) => Promise<void>;
  /** Discards the drafts of forms that the server already has. */
  tidy: () => Promise<void>;
}

export function createDrafts(context: Context): DraftService {
  const { device, store } = context;
  const itemStore = draftItemStore(device.storage);
  const serially = pLimit(1);

  const discard: Drafts['discard'] = async of => {
    const userId = requireAccount(store).profile.id;
    const key = draftKey(of);
    const draft = selectDrafts(store.getState())[key];
    store.dispatch(draftRemoved(key));
    await serially(() => itemStore.remove(userId, key));
    if (draft && isCurrentUser(store, userId)) {
      await releaseFiles(context, photosOf(draft));
    }
  };

  return {
    discard,

    async save(typed) {
      const userId = requireAccount(store).profile.id;
      // A copy, because the store freezes what it holds.
      const draft = anyDraftSchema.parse(typed);
      store.dispatch(draftsPut([draft]));
      await serially(() => itemStore.put(userId, draftKey(draft), draft));
      await Promise.all(photosOf(draft).map(device.files.ensureStored));
    },

    async load(userId) {
      const { items } = await serially(() => itemStore.read(userId));
      if (isCurrentUser(store, userId)) {
        const saved = selectDrafts(store.getState());
        store.dispatch(draftsPut(items.filter(each => !saved[draftKey(each)])));
      }
    },

    async tidy() {
      const drafts = selectDrafts(store.getState());
      await Promise.all(
        selectFormResponses(store.getState())
          .filter(response => drafts[draftKey(response)])
          .map(discard),
      );
    },
  };
}
