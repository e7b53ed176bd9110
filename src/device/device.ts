import type { ComponentType } from 'react';
import type { BackgroundRuns, BackgroundTokens } from './background';
import type { BrowserSignIn } from './browser-sign-in';
import type { CameraProps } from './camera';
import type { CrashReports } from './crash-reports';
import type { DatePickerProps } from './date-picker';
import type { Files } from './files';
import type { Links } from './links';
import type { LocalNotifications } from './local-notifications';
import type { Locator } from './location';
import type { VenueMapProps } from './map';
import type { Lifecycle, Network } from './network';
import type { Permissions } from './permissions';
import type { Pickers } from './pickers';
import type { PushGateway } from './push-gateway';
import type { Locale, Settings } from './settings';
import type { KeyValueStorage } from './storage';
import type { SystemSheets } from './system-sheets';
import type { Vault } from './vault';

/** All that the app asks of the phone. An entry point builds one and hands it to `createServices`. */
export interface Device {
  settings: Settings;
  locale: Locale;
  network: Network;
  lifecycle: Lifecycle;
  backgroundRuns: BackgroundRuns;
  backgroundTokens: BackgroundTokens;
  storage: KeyValueStorage;
  vault: Vault;
  files: Files;
  pickers: Pickers;
  permissions: Permissions;
  location: Locator;
  links: Links;
  systemSheets: SystemSheets;
  browserSignIn: BrowserSignIn;
  notifications: LocalNotifications;
  crashReports: CrashReports;
  Camera: ComponentType<CameraProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null where no map can be drawn; screens then draw a plan of their own. */
  VenueMap: ComponentType<VenueMapProps> | null;
  /** A random UUID. */
  newId: () => string;
  /** Gives the system's bars and dialogs the app's theme. */
  setTheme: (theme: 'system' | 'light' | 'dark') => void;
  hideSplash: () => void;
  push?: PushGateway;
}
