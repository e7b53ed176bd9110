import { DAY_MS, endpoints, MINUTE_MS, toIso } from '@callmark/contract';
import pLimit from 'p-limit';
import type { FileContents, KeptFile } from '../../device/files';
import {
  selectIsOnline,
  selectLastSyncedAt,
} from '../../redux/selectors/connection';
import {
  selectOfflineKeysSince,
  selectUploadedFiles,
} from '../../redux/selectors/offline-files';
import { selectOutbox, selectOutboxStatus } from '../../redux/selectors/outbox';
import { selectProfile } from '../../redux/selectors/session';
import { coalesce } from '../../utils/concurrency';
import { fromDataUri } from '../../utils/data-uri';
import { isRefusal } from '../api/errors';
import type { Context } from '../context';
import { isCurrentUser } from '../session/signed-in';
import { watch } from '../watch';

const PHOTO_DAYS = 30;
/** No more are fetched once the copies take this much. */
const MAX_BYTES = 100 * 1024 * 1024;
const RETRY_MS = 5 * MINUTE_MS;

type Contents = Omit<FileContents, 'name'>;

/** Keeps the person's documents and recent photos on the phone, ahead of need. */
interface OfflineFiles {
  /** Fetches what is missing, and deletes what is no longer wanted. */
  update: () => Promise<void>;
  /** Follows uploads and signing out. Returns a function that stops it. */
  follow: () => () => void;
}

export function createOfflineFiles({
  api,
  clock,
  device,
  store,
  report,
}: Context): OfflineFiles {
  const { files } = device;
  /** So that no write lands after signing out has cleared the folder. */
  const serially = pLimit(1);
  const retryAt = new Map<string, number>();

  /** Unsent work has the first claim on a weak signal. */
  function mayDownload(key: string): boolean {
    const state = store.getState();
    return (
      clock.now() >= (retryAt.get(key) ?? 0) &&
      api.tokens() !== null &&
      selectIsOnline(state) &&
      !device.lifecycle.isInBackground() &&
      selectOutbox(state).every(
        ({ id }) => selectOutboxStatus(state, id) !== 'sending',
      )
    );
  }

  async function read({ name, mimeType }: KeptFile): Promise<Contents> {
    return { mimeType, base64: await files.read(await files.uri(name)) };
  }

  async function obtain(key: string): Promise<Contents | null> {
    const uploaded = selectUploadedFiles(store.getState()).get(key);
    if (uploaded) {
      // The outbox may delete it meanwhile, and then the next update downloads it.
      return read(uploaded).catch(() => null);
    }
    if (!mayDownload(key)) {
      return null;
    }
    const uri = await api.call(
      endpoints.getMedia,
      { params: { key } },
      { inconclusive: true },
    );
    return fromDataUri(String(uri));
  }

  /** Resolves with the bytes written. A failure costs nothing but a later try, as the server has the file. */
  async function copy(userId: string, key: string): Promise<number> {
    try {
      const contents = await obtain(key);
      if (!contents || !isCurrentUser(store, userId)) {
        return 0;
      }
      await serially(() => files.downloadsOf(userId).write(key, contents));
      return (contents.base64.length * 3) / 4;
    } catch (error) {
      retryAt.set(
        key,
        isRefusal(error, 'not_found') ? Infinity : clock.now() + RETRY_MS,
      );
      return 0;
    }
  }

  const update = coalesce(async () => {
    const state = store.getState();
    const userId = selectProfile(state)?.id;
    if (!userId || selectLastSyncedAt(state) === null) {
      return;
    }
    const since = toIso(clock.now() - PHOTO_DAYS * DAY_MS).slice(0, 10);
    const downloads = files.downloadsOf(userId);
    const unwanted = new Map(
      (await downloads.list()).map(({ key, size }) => [key, size]),
    );
    let bytes = 0;
    for (const key of selectOfflineKeysSince(state, since)) {
      if (bytes < MAX_BYTES && isCurrentUser(store, userId)) {
        bytes += unwanted.get(key) ?? (await copy(userId, key));
        unwanted.delete(key);
      }
    }
    await serially(() =>
      Promise.all([...unwanted.keys()].map(downloads.remove)),
    );
  });

  return {
    update,
    follow() {
      let userId = selectProfile(store.getState())?.id;
      const subscriptions = [
        watch(store, selectUploadedFiles, () => update().catch(report)),
        watch(
          store,
          state => selectProfile(state)?.id,
          next => {
            if (userId) {
              serially(files.downloadsOf(userId).clear).catch(report);
            }
            retryAt.clear();
            userId = next;
          },
        ),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
