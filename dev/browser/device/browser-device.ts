import { version } from '../../../package.json';
import type { Device } from '../../../src/device/device';
import { createSystemSheets } from '../../../src/device/system-sheets';
import { PREVIEW_PATHS } from '../addresses';
import { DatePicker } from '../system/DatePicker';
import { readWorld, watchWorld } from '../world';
import { backgroundRuns, backgroundTokens } from './background';
import { createBrowserSignIn } from './browser-sign-in';
import { Camera } from './Camera';
import { files } from './files';
import { links } from './links';
import { locator } from './locator';
import { network } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { NoRoomError, storage } from './storage';
import { vault } from './vault';

const apiUrl = window.location.origin + PREVIEW_PATHS.api;

export const browserDevice: Device = {
  settings: {
    apiUrl,
    version,
    get platform() {
      return readWorld().platform;
    },
  },
  locale: {
    languages: () => [...navigator.languages],
    timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  network,
  lifecycle: {
    isInBackground: () => readWorld().lifecycle === 'background',
    onChange: listener => watchWorld('lifecycle', listener),
  },
  backgroundRuns,
  backgroundTokens,
  storage,
  vault,
  files,
  pickers,
  permissions,
  location: locator,
  links,
  systemSheets: createSystemSheets(),
  browserSignIn: createBrowserSignIn(apiUrl),
  notifications,
  crashReports: {
    identify() {},
    report: error => error instanceof NoRoomError || console.error(error),
  },
  Camera,
  DatePicker,
  VenueMap: null,
  newId: () => crypto.randomUUID(),
  // The frame around the phone stands for the system's bars, and keeps the panel's theme.
  setTheme() {},
  hideSplash() {
    document.body.dataset.launched = 'true';
  },
};
