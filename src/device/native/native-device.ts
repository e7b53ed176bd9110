import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Appearance, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales, getTimeZone } from 'react-native-localize';
import { version } from '../../../app.json';
import type { Device } from '../device';
import { backgroundRuns } from './background';
import { backgroundTokens } from './background-tokens';
import { createBrowserSignIn } from './browser-sign-in';
import { BUILD_SETTINGS } from './build-settings';
import { startCrashReports } from './crash-reports';
import { DateDialog } from './DateDialog';
import { DateSheet } from './DateSheet';
import { files } from './files';
import { newId } from './ids';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { LiveCamera } from './LiveCamera';
import { location } from './location';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { systemSheets } from './system-sheets';
import { SystemMap } from './SystemMap';
import { vault } from './vault';

export function createNativeDevice(apiUrl: string): Device {
  const ios = Platform.OS === 'ios';
  const storage = createAsyncStorage('callmark');
  return {
    // First, so that it hears of a fault in setting up the rest.
    crashReports: startCrashReports(BUILD_SETTINGS.sentryDsn),
    settings: { apiUrl, version, platform: Platform.OS },
    locale: {
      languages: () => getLocales().map(({ languageTag }) => languageTag),
      timeZone: getTimeZone,
    },
    network: createNetwork(apiUrl),
    lifecycle,
    backgroundRuns,
    backgroundTokens,
    storage,
    vault,
    files,
    pickers,
    permissions,
    location,
    links,
    systemSheets,
    browserSignIn: createBrowserSignIn(apiUrl),
    notifications: createNotifications(storage),
    Camera: LiveCamera,
    DatePicker: ios ? DateSheet : DateDialog,
    // Google's map crashes the app when it mounts without a key.
    VenueMap: ios || BUILD_SETTINGS.googleMapsKey ? SystemMap : null,
    newId,
    setTheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    hideSplash: () => BootSplash.hide({ fade: true }),
  };
}
