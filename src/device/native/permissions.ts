import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type { Permissions, PermissionState } from '../permissions';
import { iosLocationState, permissionState } from './logic/outcomes';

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

async function stateOf(
  name: keyof typeof SYSTEM_NAMES,
  ask: typeof checkMultiple,
): Promise<PermissionState> {
  const state = permissionState(Object.values(await ask(SYSTEM_NAMES[name])));
  return name === 'location' && Platform.OS === 'ios'
    ? iosLocationState(state, () =>
        Geolocation.requestAuthorization('whenInUse'),
      )
    : state;
}

export const permissions: Permissions = {
  check: async name =>
    name === 'notifications'
      ? permissionState([(await checkNotifications()).status])
      : stateOf(name, checkMultiple),
  request: async name =>
    name === 'notifications'
      ? permissionState([
          (await requestNotifications(['alert', 'sound'])).status,
        ])
      : stateOf(name, requestMultiple),
  openSettings: () => openSettings(),
};
