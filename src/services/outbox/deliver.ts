import { endpoints, wordRefusal } from '@callmark/contract';
import { recordAnswered } from '../../redux/reducers/cache';
import { deliveryChanged } from '../../redux/reducers/outbox';
import { selectIsOnline } from '../../redux/selectors/connection';
import { selectOutboxEntry } from '../../redux/selectors/outbox';
import { selectLanguage } from '../../redux/selectors/preferences';
import {
  filesOf,
  isClocking,
  type OutboxEntry,
} from '../../redux/types/outbox';
import {
  isFinalRefusal,
  isRefusal,
  type RefusalError,
  UnreachableError,
} from '../api/errors';
import type { Context } from '../context';
import { requireAccount } from '../session/signed-in';
import type { OutboxStorage } from './outbox-storage';
import { submitEntry } from './submit-entry';

/** `interrupted` does not count as a failed try. It means that the signal, the session or the entry went away. */
export type Outcome = 'accepted' | 'refused' | 'failed' | 'interrupted';

/** The server rejected the entry itself, so signing in again will not help. */
export function isEntryRefused(error: unknown): error is RefusalError {
  return isFinalRefusal(error) && error.status !== 401;
}

/** One try at getting an entry and its files to the server. */
export async function deliver(
  context: Context,
  outboxStorage: OutboxStorage,
  entry: OutboxEntry,
): Promise<Outcome> {
  const { api, device, store, report } = context;
  const { id } = entry;
  const userId = requireAccount(store).profile.id;

  /** False once the entry is dismissed or edited, or its owner has signed out. */
  const isWanted = (): boolean =>
    selectOutboxEntry(store.getState(), id)?.revision === entry.revision;

  /** A check-in or check-out is sent even if its photo was lost or damaged, so that the server gets the time. */
  function skipLostPhoto(error: unknown): null {
    if (isClocking(entry) && isEntryRefused(error)) {
      return null;
    }
    throw error;
  }

  async function send(): Promise<Outcome> {
    const files = filesOf(entry);
    let { mediaKeys } = entry;
    for (const [index, file] of files.entries()) {
      if (mediaKeys[file.name]) {
        continue;
      }
      const exists = await device.files.exists(file.name);
      if (!isWanted()) {
        return 'interrupted';
      }
      if (!exists && !isClocking(entry)) {
        const language = selectLanguage(store.getState());
        const refusal = wordRefusal('unknown_media', language);
        await outboxStorage.saveProgress(userId, entry, { refusal });
        return 'refused';
      }
      const media = await api
        .upload(file, {
          inconclusive: true,
          onProgress(fraction) {
            const progress = (index + fraction) / files.length;
            store.dispatch(deliveryChanged({ id, progress }));
          },
        })
        .catch(skipLostPhoto);
      if (media) {
        mediaKeys = { ...mediaKeys, [file.name]: media.key };
        await outboxStorage.saveProgress(userId, entry, { mediaKeys });
      }
    }

    if (!isWanted()) {
      return 'interrupted';
    }
    const answer = await submitEntry(context, { ...entry, mediaKeys });
    store.dispatch(recordAnswered(answer));
    await outboxStorage.removeAccepted(userId, entry);
    return 'accepted';
  }

  async function outcomeOfError(error: unknown): Promise<Outcome> {
    if (!isWanted()) {
      return 'interrupted';
    }
    if (error instanceof UnreachableError) {
      if (!selectIsOnline(store.getState())) {
        return 'interrupted';
      }
      // A small call tells a failed upload from no signal. It also renews a
      // token whose refusal was lost when the server cut the upload short.
      const small = api.tokens() ? endpoints.getProfile : endpoints.getNews;
      return api.call(small, {}).then(
        () => 'failed',
        cause => (cause instanceof UnreachableError ? 'interrupted' : 'failed'),
      );
    }
    // With its photos freshly sent, a form has text where the agency now asks for a photo.
    const resendable =
      entry.kind === 'form' ? Object.keys(entry.mediaKeys) : filesOf(entry);
    if (isRefusal(error, 'unknown_media') && resendable.length > 0) {
      await outboxStorage.saveProgress(userId, entry, { mediaKeys: {} });
    } else if (isEntryRefused(error)) {
      await outboxStorage.saveProgress(userId, entry, {
        refusal: error.refusal,
      });
      return 'refused';
    }
    report(error);
    return 'failed';
  }

  return send().catch(outcomeOfError);
}
