/** The seconds that the system now and then gives an app which is not on the screen. */
export interface BackgroundRuns {
  /** Call this as the bundle loads. The system may suspend the app once the task resolves, or sooner. */
  setTask: (task: () => Promise<void>) => void;
}

/** Each person's background token, in the Keychain or Keystore. Reading one never prompts. */
export interface BackgroundTokens {
  read: (userId: string) => Promise<string | null>;
  save: (userId: string, token: string) => Promise<void>;
  clear: (userId: string) => Promise<void>;
}
