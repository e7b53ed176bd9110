import { endpoints, wordRefusal } from '@callmark/contract';
import { recordAnswered } from '../../redux/reducers/cache';
import { deliveryChanged } from '../../redux/reducers/outbox';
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
import type { Ledger } from './ledger';
import { submitEntry } from './submit-entry';

/** `interrupted` uses no try: the signal, the session or the entry went away. */
export type Outcome = 'accepted' | 'refused' | 'failed' | 'interrupted';

/** A no to what was sent, and not to who sent it. */
function isVerdict(error: unknown): error is RefusalError {
  return isFinalRefusal(error) && error.status !== 401;
}

/** One try at getting an entry and its files to the server. */
export async function deliver(
  context: Context,
  ledger: Ledger,
  entry: OutboxEntry,
): Promise<Outcome> {
  const { api, device, store, report } = context;
  const { id } = entry;
  const userId = requireAccount(store).profile.id;

  /** Until it is dismissed or revised, or its owner has signed out. */
  const isWanted = (): boolean =>
    selectOutboxEntry(store.getState(), id)?.revision === entry.revision;

  /** The server must hear a time, even when a dying phone has lost or damaged its photo. */
  function goWithoutPhoto(error: unknown): null {
    if (isClocking(entry) && isVerdict(error)) {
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
        await ledger.note(userId, entry, { refusal });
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
        .catch(goWithoutPhoto);
      if (media) {
        mediaKeys = { ...mediaKeys, [file.name]: media.key };
        await ledger.note(userId, entry, { mediaKeys });
      }
    }

    if (!isWanted()) {
      return 'interrupted';
    }
    const answer = await submitEntry(context, { ...entry, mediaKeys });
    if (answer.record.talentId !== userId) {
      // JSON from something that is not the server must not cost the only copy.
      throw new UnreachableError();
    }
    store.dispatch(recordAnswered(answer));
    await ledger.settle(userId, entry);
    return 'accepted';
  }

  async function judge(error: unknown): Promise<Outcome> {
    if (!isWanted()) {
      return 'interrupted';
    }
    if (error instanceof UnreachableError) {
      // A small call tells a failed upload from no signal. It also renews a
      // token whose refusal was lost when the server cut the upload short.
      return api.call(endpoints.getProfile, {}).then(
        () => 'failed',
        cause => (cause instanceof UnreachableError ? 'interrupted' : 'failed'),
      );
    }
    // With its photos freshly sent, a form has text where the agency now asks for a photo.
    const resendable =
      entry.kind === 'form' ? Object.keys(entry.mediaKeys) : filesOf(entry);
    if (isRefusal(error, 'unknown_media') && resendable.length > 0) {
      await ledger.note(userId, entry, { mediaKeys: {} });
    } else if (isVerdict(error)) {
      await ledger.note(userId, entry, { refusal: error.refusal });
      return 'refused';
    }
    report(error);
    return 'failed';
  }

  return send().catch(judge);
}
