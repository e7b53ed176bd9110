import * as z from 'zod';
import type { Device } from '../../device/device';
import type { Tokens } from '../../device/vault';
import type { Account } from '../../redux/types/cache';
import { createTurns } from '../../utils/turns';

const KEY = 'session';
const VERSION = 1;

/** Says whose tokens the vault holds, which the vault cannot without a prompt. */
interface Label extends Account {
  gated: boolean;
}

const identified = z.looseObject({ id: z.string() });
const labelSchema = z.object({
  version: z.literal(VERSION),
  agency: identified,
  profile: identified,
  gated: z.boolean(),
});

/**
 * The session as it survives a restart. Writes are ordered so that, wherever
 * the app is killed, no label names one person over another's tokens, and none
 * promises a prompt that the vault would not give.
 */
interface Keyring {
  read: () => Promise<Label | null>;
  save: (label: Label, tokens: Tokens) => Promise<void>;
  clear: () => Promise<void>;
}

export function createKeyring({ storage, vault }: Device): Keyring {
  const inTurn = createTurns();
  let written: Label | null = null;

  async function writeLabel(label: Label): Promise<void> {
    await storage.setItem(KEY, JSON.stringify({ ...label, version: VERSION }));
    written = label;
  }

  return {
    async read() {
      const text = await storage.getItem(KEY);
      written = text
        ? (labelSchema.parse(JSON.parse(text)) as unknown as Label)
        : null;
      return written;
    },

    save: (label, tokens) =>
      inTurn(async () => {
        const { gated } = label;
        if (written?.profile.id !== label.profile.id) {
          await vault.clear();
          await writeLabel(label);
        } else if (written.gated && !gated) {
          await writeLabel(label);
        }
        await vault.save(tokens, { gated });
        if (gated && !written?.gated) {
          await writeLabel(label);
        }
      }),

    clear: () =>
      inTurn(async () => {
        written = null;
        await vault.clear().finally(() => storage.removeItem(KEY));
      }),
  };
}
