export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number;
  mocked: boolean;
}

export type Located =
  | { outcome: 'fixed'; fix: Fix }
  /** `off`: location is switched off for the whole phone. */
  | { outcome: 'denied' | 'off' | 'no_fix' };

export interface Locator {
  /** A fresh position, never a remembered one. */
  locate: (timeoutMs: number) => Promise<Located>;
}
