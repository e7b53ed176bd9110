import pLimit from 'p-limit';
import * as z from 'zod';
import type { Device } from '../../device/device';
import type { Tokens } from '../../device/vault';
import type { Account } from '../../redux/types/cache';

const KEY = 'session';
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
interface TokenStore {
  read: () => Promise<SessionInfo | null>;
  save: (info: SessionInfo, tokens: Tokens) => Promise<void>;
  clear: () => Promise<void>;
}

export function createTokenStore({ storage, vault }: Device): TokenStore {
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
          await vault.clear();
          await writeInfo(info);
        } else if (written.gated && !gated) {
          await writeInfo(info);
        }
        await vault.save(tokens, { gated });
        if (gated && !written?.gated) {
          await writeInfo(info);
        }
      }),

    clear: () =>
      serially(async () => {
        written = null;
        await vault.clear().finally(() => storage.removeItem(KEY));
      }),
  };
}
