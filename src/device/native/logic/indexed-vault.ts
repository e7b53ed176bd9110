import pLimit from 'p-limit';
import { type Slot, SLOTS } from '../../slots';
import type { KeyValueStorage } from '../../storage';
import type { Prompt, Tokens, TokensBySlot, Vault } from '../../vault';
import { vaultFailure } from './outcomes';

/** Named items in the Keychain or Keystore. */
export interface Secrets {
  write: (item: string, secret: string, gated: boolean) => Promise<unknown>;
  read: (item: string, prompt: Prompt) => Promise<string | null>;
  erase: (item: string) => Promise<unknown>;
}

/** One for each slot, and a spare. */
const ITEMS = [
  'app.callmark.session.v1.a',
  'app.callmark.session.v1.b',
  'app.callmark.session.v1.c',
] as const;
const INDEX_KEYS: Record<Slot, string> = {
  first: 'live-slot',
  second: 'second/live-slot',
};
/** What one 2048-bit PKCS1 block holds. */
const RSA_BLOCK_BYTES = 245;

function pack(tokens: TokensBySlot): string {
  const secret = JSON.stringify(
    SLOTS.flatMap(slot => [
      tokens[slot]?.accessToken,
      tokens[slot]?.refreshToken,
    ]),
  );
  if (secret.length > RSA_BLOCK_BYTES) {
    throw new Error('The tokens are too long for the Keystore.');
  }
  return secret;
}

function unpack(secret: string, slot: Slot): Tokens {
  const [accessToken, refreshToken]: [string, string] = JSON.parse(
    secret,
  ).slice(2 * SLOTS.indexOf(slot));
  return { accessToken, refreshToken };
}

/**
 * iOS replaces an item by deleting it first, so tokens go to a spare item, and
 * then `index` points their slots at it. Uninstalling deletes the index, so
 * a new install ignores the items that iOS leaves behind.
 */
export function indexedVault(
  secrets: Secrets,
  index: KeyValueStorage,
): Omit<Vault, 'biometry'> {
  const serially = pLimit(1);

  const itemOf = (slot: Slot): Promise<string | null> =>
    index.getItem(INDEX_KEYS[slot]);

  async function spareItems(): Promise<string[]> {
    const live = await Promise.all(SLOTS.map(itemOf));
    return ITEMS.filter(item => !live.includes(item));
  }

  async function eraseSpares(): Promise<void> {
    await Promise.all((await spareItems()).map(item => secrets.erase(item)));
  }

  async function clear(slot: Slot): Promise<void> {
    await index.removeItem(INDEX_KEYS[slot]);
    await eraseSpares();
  }

  const save: Vault['save'] = async (tokens, { gated }) => {
    const [spare = ITEMS[0]] = await spareItems();
    // Android would reuse a key left in the item, gated or not.
    await secrets.erase(spare);
    await secrets.write(spare, pack(tokens), gated);
    for (const slot of SLOTS.filter(each => tokens[each])) {
      await index.setItem(INDEX_KEYS[slot], spare);
    }
    await eraseSpares();
  };

  const open: Vault['open'] = async (slots, prompt) => {
    const readings = new Map<string | null, Promise<string | null>>();
    const tokens: TokensBySlot = {};
    for (const slot of slots) {
      try {
        const item = await itemOf(slot);
        if (item && !readings.has(item)) {
          readings.set(item, secrets.read(item, prompt));
        }
        const secret = await readings.get(item);
        if (secret) {
          tokens[slot] = unpack(secret, slot);
        } else {
          await clear(slot);
        }
      } catch (rejection) {
        const outcome = vaultFailure(rejection);
        if (outcome !== 'empty') {
          return { outcome };
        }
      }
    }
    return { outcome: 'opened', tokens };
  };

  return {
    save: (tokens, options) => serially(() => save(tokens, options)),
    open: (slots, prompt) => serially(() => open(slots, prompt)),
    clear: slot => serially(() => clear(slot)),
  };
}
