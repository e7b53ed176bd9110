import pLimit from 'p-limit';
import type { KeyValueStorage } from '../../storage';
import type { Tokens, Vault } from '../../vault';
import { vaultFailure } from './outcomes';

/** Named items in the Keychain or Keystore. */
export interface Secrets {
  write: (slot: string, secret: string, gated: boolean) => Promise<unknown>;
  read: (
    slot: string,
    prompt: { title: string; cancel: string },
  ) => Promise<string | null>;
  erase: (slot: string) => Promise<unknown>;
}

const SLOTS = [
  'app.callmark.session.v1.a',
  'app.callmark.session.v1.b',
] as const;
const LIVE_SLOT = 'live-slot';
/** What one 2048-bit PKCS1 block holds. */
const RSA_BLOCK_BYTES = 245;

function pack({ accessToken, refreshToken }: Tokens): string {
  const secret = JSON.stringify([accessToken, refreshToken]);
  if (secret.length > RSA_BLOCK_BYTES) {
    throw new Error('The tokens are too long for the Keystore.');
  }
  return secret;
}

function unpack(secret: string): Tokens {
  const [accessToken, refreshToken]: [string, string] = JSON.parse(secret);
  return { accessToken, refreshToken };
}

/**
 * iOS replaces an item by deleting it first, so tokens go to the spare of two
 * slots, and then `index` is pointed at it. Uninstalling deletes the index, so
 * a new install ignores the items that iOS leaves behind.
 */
export function twoSlotVault(
  secrets: Secrets,
  index: KeyValueStorage,
): Omit<Vault, 'biometry'> {
  const serially = pLimit(1);

  async function clear(): Promise<void> {
    await index.removeItem(LIVE_SLOT);
    await Promise.all(SLOTS.map(slot => secrets.erase(slot)));
  }

  const save: Vault['save'] = async (tokens, { gated }) => {
    const [a, b] = SLOTS;
    const [old, spare] =
      (await index.getItem(LIVE_SLOT)) === a ? [a, b] : [b, a];
    // Android would reuse a key left in the slot, gated or not.
    await secrets.erase(spare);
    await secrets.write(spare, pack(tokens), gated);
    await index.setItem(LIVE_SLOT, spare);
    await secrets.erase(old);
  };

  const open: Vault['open'] = async prompt => {
    try {
      const slot = await index.getItem(LIVE_SLOT);
      const secret = slot && (await secrets.read(slot, prompt));
      if (secret) {
        return { outcome: 'opened', tokens: unpack(secret) };
      }
      await clear();
      return { outcome: 'empty' };
    } catch (rejection) {
      return { outcome: vaultFailure(rejection) };
    }
  };

  return {
    save: (tokens, options) => serially(() => save(tokens, options)),
    open: prompt => serially(() => open(prompt)),
    clear: () => serially(clear),
  };
}
