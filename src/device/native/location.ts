import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { requestLocationAccuracy } from 'react-native-permissions';
import type { Locator } from '../location';
import { PRECISE_LOCATION_PURPOSE } from './logic/native-names';
import { locatedAt, locationFailure } from './logic/outcomes';

export const location: Locator = {
  async locate(timeoutMs) {
    if (Platform.OS === 'ios') {
      // Prompts only those who chose approximate location. It rejects without
      // the permission, which the position request then reports.
      await requestLocationAccuracy({
        purposeKey: PRECISE_LOCATION_PURPOSE,
      }).catch(() => null);
    }
    return new Promise(resolve =>
      Geolocation.getCurrentPosition(
        position => resolve(locatedAt(position)),
        error => resolve(locationFailure(error, Platform.OS)),
        {
          timeout: timeoutMs,
          maximumAge: 0,
          distanceFilter: 0,
          enableHighAccuracy: true,
          // iOS keeps trying until it is this good, and "best" takes it seconds more.
          accuracy: { android: 'high', ios: 'nearestTenMeters' },
          // Go on with GPS alone when Google's accuracy dialog is declined.
          forceRequestLocation: true,
        },
      ),
    );
  },
};
