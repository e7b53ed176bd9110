import pLimit from 'p-limit';
import { otherThan, type Slot } from '../../device/slots';
import type { Tokens, Vault } from '../../device/vault';

interface Held {
  tokens: Tokens;
  gated: boolean;
}

/** Saves both slots' tokens together wherever it can, so that one prompt opens both. */
export interface Keyring {
  /** Notes what the vault was found to hold. */
  note: (slot: Slot, held: Held) => void;
  save: (slot: Slot, held: Held) => Promise<void>;
  clear: (slot: Slot) => Promise<void>;
}

export function createKeyring(vault: Vault): Keyring {
  const serially = pLimit(1);
  const known = new Map<Slot, Held>();

  return {
    note: (slot, held) => known.set(slot, held),

    save: (slot, held) =>
      serially(async () => {
        const { tokens, gated } = held;
        const other = known.get(otherThan(slot));
        const beside = other?.gated === gated ? other.tokens : undefined;
        await vault.save(
          { [slot]: tokens, [otherThan(slot)]: beside },
          { gated },
        );
        known.set(slot, held);
      }),

    clear: slot =>
      serially(() => {
        known.delete(slot);
        return vault.clear(slot);
      }),
  };
}
