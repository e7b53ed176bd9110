import pLimit from 'p-limit';
import * as z from 'zod';
import type { Slot } from '../../device/slots';
import type { KeyValueStorage } from '../../device/storage';
import type { Tokens } from '../../device/vault';
import type { Account } from '../../redux/types/cache';
import {
  type EndedSession,
  endedSessionSchema,
} from '../../redux/types/session';
import type { SharedVault } from './shared-vault';

const KEY = 'session';
const ENDED_KEY = 'ended-session';
const VERSION = 1;

/** Says whose tokens the vault holds. Reading the vault itself could need a biometric prompt. */
interface SessionInfo extends Account {
  gated: boolean;
}

const identified = z.looseObject({ id: z.string() });
const sessionInfoSchema = z.object({
  version: z.literal(VERSION),
  agency: identified,
  profile: identified,
  gated: z.boolean(),
});

/**
 * The session as it survives a restart. Writes are ordered so that, wherever
 * the app is killed, the info never names one person while the vault holds another's tokens, and never says that unprotected tokens need a prompt.
 */
export interface SessionStorage {
  read: () => Promise<SessionInfo | null>;
  save: (info: SessionInfo, tokens: Tokens) => Promise<void>;
  /** Takes the tokens that the vault was found to hold. */
  noteOpened: (tokens: Tokens) => void;
  /** Leaves only what is to be said of the session. */
  clear: (ended: EndedSession | null) => Promise<void>;
  /** Never rejects. */
  readEnded: () => Promise<EndedSession | null>;
}

/** Whether a slot's storage holds a session, or word of one that ended. Never rejects. */
export async function isInUse(storage: KeyValueStorage): Promise<boolean> {
  const stored = await Promise.all(
    [KEY, ENDED_KEY].map(key => storage.getItem(key).catch(() => null)),
  );
  return stored.some(Boolean);
}

export function createSessionStorage(
  slot: Slot,
  storage: KeyValueStorage,
  sharedVault: SharedVault,
): SessionStorage {
  const serially = pLimit(1);
  let written: SessionInfo | null = null;

  async function writeInfo(info: SessionInfo): Promise<void> {
    await storage.setItem(KEY, JSON.stringify({ ...info, version: VERSION }));
    written = info;
  }

  return {
    async read() {
      const text = await storage.getItem(KEY);
      written = text
        ? (sessionInfoSchema.parse(JSON.parse(text)) as unknown as SessionInfo)
        : null;
      return written;
    },

    save: (info, tokens) =>
      serially(async () => {
        const { gated } = info;
        if (written?.profile.id !== info.profile.id) {
          await sharedVault.clear(slot);
          await writeInfo(info);
          // One that stays is ignored, and is replaced when this session ends.
          await storage.removeItem(ENDED_KEY).catch(() => {});
        } else if (written.gated && !gated) {
          await writeInfo(info);
        }
        await sharedVault.save(slot, { tokens, gated });
        if (gated && !written?.gated) {
          await writeInfo(info);
        }
      }),

    noteOpened: tokens =>
      sharedVault.note(slot, { tokens, gated: written?.gated ?? false }),

    clear: ended =>
      serially(async () => {
        written = null;
        await sharedVault.clear(slot).finally(() => storage.removeItem(KEY));
        await (ended
          ? storage.setItem(ENDED_KEY, JSON.stringify(ended))
          : storage.removeItem(ENDED_KEY));
      }),

    readEnded: () =>
      storage
        .getItem(ENDED_KEY)
        .then(text =>
          text ? endedSessionSchema.parse(JSON.parse(text)) : null,
        )
        .catch(() => null),
  };
}
