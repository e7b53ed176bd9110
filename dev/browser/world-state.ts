import type {
  LocalNotification,
  Reminder,
  Tapped,
} from '../../src/device/local-notifications';
import type {
  PermissionName,
  PermissionState,
} from '../../src/device/permissions';
import type { Biometry, Tokens } from '../../src/device/vault';

/** Something that the app asked another app to open. */
export interface OpenedLink {
  kind: 'open' | 'directions' | 'share' | 'copy';
  target: string;
}

/** All that surrounds the app. The stand-ins obey it; the panel and the journeys change it. */
export interface World extends Record<
  PermissionName,
  Exclude<PermissionState, 'switched_off'>
> {
  platform: 'android' | 'ios';
  /** Android's "Alarms and reminders" setting. */
  exactAlarms: boolean;
  /** `dead_wifi` is connected, and reaches nothing. */
  signal: 'online' | 'offline' | 'dead_wifi';
  uploadsToFail: number;
  storageFull: boolean;
  position: 'at_venue' | 'away' | 'vague' | 'mocked' | 'no_fix' | 'off';
  biometry: Biometry | null;
  vault: { tokens: Tokens; gated: boolean } | null;
  secondVault: World['vault'];
  lifecycle: 'foreground' | 'background';
  /** With `at_launch`, the next launch is a background run, and draws no screen. */
  backgroundRun: 'idle' | 'at_launch' | 'running';
  backgroundTokens: Record<string, string | undefined>;
  /** `unspecified` follows the computer. */
  appearance: 'unspecified' | 'light' | 'dark';
  largeText: boolean;
  /** Whether the next launch hands in a `PushGateway`. A release build has none. */
  push: boolean;
  reminders: (Reminder & Tapped)[];
  /** The notifications on show, newest first. */
  news: (LocalNotification & Tapped)[];
  /** A tapped notification, until the app takes it. */
  tapped: Tapped | null;
  /** Newest first. */
  links: OpenedLink[];
}

export const NEW_WORLD: World = {
  location: 'askable',
  camera: 'askable',
  notifications: 'askable',
  platform: 'android',
  exactAlarms: true,
  signal: 'online',
  uploadsToFail: 0,
  storageFull: false,
  position: 'at_venue',
  biometry: 'face',
  vault: null,
  secondVault: null,
  lifecycle: 'foreground',
  backgroundRun: 'idle',
  backgroundTokens: {},
  appearance: 'unspecified',
  largeText: false,
  push: true,
  reminders: [],
  news: [],
  tapped: null,
  links: [],
};

/** Its key in `localStorage`. Whoever writes it from inside a window also fires `storage` there. */
export const WORLD_KEY = 'callmark-world';

export const PERMISSION_LABELS: [PermissionName, string][] = [
  ['location', 'Location'],
  ['camera', 'Camera'],
  ['notifications', 'Notifications'],
];
