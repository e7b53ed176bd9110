/** The seconds that the system now and then gives an app which is not on the screen. */
export interface BackgroundRuns {
  /** Call this as the bundle loads. The system may suspend the app once the task resolves, or sooner. */
  setTask: (task: () => Promise<void>) => void;
}

/** Tokens in the Keychain or Keystore that are read with no prompt: each person's background token, under their id, and those of sessions still to be ended. */
export interface BackgroundTokens {
  read: (name: string) => Promise<string | null>;
  save: (name: string, token: string) => Promise<void>;
  clear: (name: string) => Promise<void>;
}
