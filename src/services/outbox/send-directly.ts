import { recordAnswered } from '../../redux/reducers/cache';
import { selectIsOnline } from '../../redux/selectors/connection';
import { selectOutbox } from '../../redux/selectors/outbox';
import { filesOf, type OutboxEntry } from '../../redux/types/outbox';
import { StorageFullError } from '../api/errors';
import type { Context } from '../context';
import { isEntryRefused } from './deliver';
import type { OutboxSender } from './outbox-sender';
import { isCheckInFor } from './subject';
import { submitEntry } from './submit-entry';

/**
 * Sends an entry that could not be stored, while its form stays open. The entry
 * never shows in the outbox, which would say that it is safe on the phone.
 */
export async function sendDirectly(
  context: Context,
  sender: OutboxSender,
  entry: OutboxEntry,
): Promise<void> {
  const { api, store } = context;
  const isBehindAnother = (): boolean =>
    selectOutbox(store.getState()).some(
      other =>
        !other.refusal && (other.id === entry.id || isCheckInFor(entry, other)),
    );

  if (isBehindAnother() && selectIsOnline(store.getState())) {
    sender.retryAll();
    await sender.settled();
  }
  if (isBehindAnother() || !selectIsOnline(store.getState())) {
    throw new StorageFullError();
  }

  try {
    const mediaKeys: OutboxEntry['mediaKeys'] = {};
    for (const file of filesOf(entry)) {
      mediaKeys[file.name] = (await api.upload(file)).key;
    }
    const answer = await submitEntry(context, { ...entry, mediaKeys });
    store.dispatch(recordAnswered(answer));
  } catch (error) {
    throw isEntryRefused(error) ? error : new StorageFullError();
  }
}
