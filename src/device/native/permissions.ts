import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type { Permissions } from '../permissions';
import { permissionState } from './logic/outcomes';

const SYSTEM_NAMES: Record<'camera' | 'location', Permission[]> =
  Platform.OS === 'ios'
    ? {
        camera: [PERMISSIONS.IOS.CAMERA],
        location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
      }
    : {
        camera: [PERMISSIONS.ANDROID.CAMERA],
        // Android 12 ignores a request for precise location alone.
        location: [
          PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
          PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
        ],
      };

export const permissions: Permissions = {
  check: async name =>
    permissionState(
      name === 'notifications'
        ? [(await checkNotifications()).status]
        : Object.values(await checkMultiple(SYSTEM_NAMES[name])),
    ),
  request: async name =>
    permissionState(
      name === 'notifications'
        ? [(await requestNotifications(['alert', 'sound'])).status]
        : Object.values(await requestMultiple(SYSTEM_NAMES[name])),
    ),
  openSettings: () => openSettings(),
};
