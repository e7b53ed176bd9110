import pLimit from 'p-limit';
import { otherThan, type Slot } from '../../device/slots';
import type { Tokens, Vault } from '../../device/vault';

interface StoredTokens {
  tokens: Tokens;
  gated: boolean;
}

/** Saves both slots' tokens together wherever it can, so that one prompt opens both. */
export interface SharedVault {
  /** Notes what the vault was found to hold. */
  note: (slot: Slot, stored: StoredTokens) => void;
  save: (slot: Slot, stored: StoredTokens) => Promise<void>;
  clear: (slot: Slot) => Promise<void>;
}

export function createSharedVault(vault: Vault): SharedVault {
  const serially = pLimit(1);
  const known = new Map<Slot, StoredTokens>();

  return {
    note: (slot, stored) => known.set(slot, stored),

    save: (slot, stored) =>
      serially(async () => {
        const { tokens, gated } = stored;
        const other = known.get(otherThan(slot));
        const beside = other?.gated === gated ? other.tokens : undefined;
        await vault.save(
          { [slot]: tokens, [otherThan(slot)]: beside },
          { gated },
        );
        known.set(slot, stored);
      }),

    clear: slot =>
      serially(() => {
        known.delete(slot);
        return vault.clear(slot);
      }),
  };
}
