import type { Slot } from './slots';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export type TokensBySlot = Partial<Record<Slot, Tokens>>;

export type Biometry = 'face' | 'fingerprint';

export interface Prompt {
  title: string;
  cancel: string;
}

export type VaultReading =
  /** A slot is missing if nothing was stored, or a change of enrolment destroyed it. */
  | { outcome: 'opened'; tokens: TokensBySlot }
  | { outcome: 'cancelled' | 'failed' | 'locked_out' };

/** What a reading came to for one slot. */
export type VaultOutcome = VaultReading['outcome'] | 'empty';

/** The sessions' tokens, in the Keychain or Keystore. */
export interface Vault {
  /** Null without a usable enrolment. */
  biometry: () => Promise<Biometry | null>;
  /** Replaces these slots' tokens, and leaves any other's. Never prompts. */
  save: (tokens: TokensBySlot, options: { gated: boolean }) => Promise<void>;
  /** Prompts when tokens were saved gated: once for all that were saved together. */
  open: (slots: Slot[], prompt: Prompt) => Promise<VaultReading>;
  clear: (slot: Slot) => Promise<void>;
}
