import { draftRemoved, draftsPut } from '../../redux/reducers/drafts';
import { selectDrafts } from '../../redux/selectors/outbox';
import { selectFormResponses } from '../../redux/selectors/records';
import {
  type Draft,
  draftSchema,
  formKey,
  photosOf,
} from '../../redux/types/outbox';
import { createTurns } from '../../utils/turns';
import type { Context } from '../context';
import { isCurrentUser, requireAccount } from '../session/signed-in';
import { releaseFiles } from '../storage/kept-files';
import { draftShelf } from '../storage/shelf';

export interface Drafts {
  /** In the store at once. Resolves when on disk, and rejects if storage fails. */
  save: (draft: Draft) => Promise<void>;
  discard: (of: Omit<Draft, 'answers'>) => Promise<void>;
}

interface DraftKeeper extends Drafts {
  load: (userId: string) => Promise<void>;
  /** Discards the drafts of forms that the server already has. */
  tidy: () => Promise<void>;
}

export function createDrafts(context: Context): DraftKeeper {
  const { device, store } = context;
  const shelf = draftShelf(device.storage);
  const inTurn = createTurns();

  const discard: Drafts['discard'] = async of => {
    const userId = requireAccount(store).profile.id;
    const key = formKey(of);
    const draft = selectDrafts(store.getState())[key];
    store.dispatch(draftRemoved(key));
    await inTurn(() => shelf.remove(userId, key));
    if (draft && isCurrentUser(store, userId)) {
      await releaseFiles(context, photosOf(draft));
    }
  };

  return {
    discard,

    async save(typed) {
      const userId = requireAccount(store).profile.id;
      // A copy, because the store freezes what it holds.
      const draft = draftSchema.parse(typed);
      store.dispatch(draftsPut([draft]));
      await inTurn(() => shelf.put(userId, formKey(draft), draft));
    },

    async load(userId) {
      const { items } = await inTurn(() => shelf.read(userId));
      if (isCurrentUser(store, userId)) {
        const held = selectDrafts(store.getState());
        store.dispatch(draftsPut(items.filter(each => !held[formKey(each)])));
      }
    },

    async tidy() {
      const drafts = selectDrafts(store.getState());
      await Promise.all(
        selectFormResponses(store.getState())
          .filter(response => drafts[formKey(response)])
          .map(discard),
      );
    },
  };
}
