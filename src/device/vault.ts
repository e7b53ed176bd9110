export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export type Biometry = 'face' | 'fingerprint';

export type VaultReading =
  | { outcome: 'opened'; tokens: Tokens }
  /** `empty`: nothing was stored, or a change of enrolment destroyed it. */
  | { outcome: 'empty' | 'cancelled' | 'failed' | 'locked_out' };

/** The session's tokens, in the Keychain or Keystore. */
export interface Vault {
  /** Null without a usable enrolment. */
  biometry: () => Promise<Biometry | null>;
  /** Replaces what is stored. Never prompts. */
  save: (tokens: Tokens, options: { gated: boolean }) => Promise<void>;
  /** Prompts when the tokens were saved gated. */
  open: (prompt: { title: string; cancel: string }) => Promise<VaultReading>;
  clear: () => Promise<void>;
}
