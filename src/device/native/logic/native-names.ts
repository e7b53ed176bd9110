// Names that the native projects and the env file must define. Tests check that they do.

/** A drawable in android/app/src/main/res. */
export const NOTIFICATION_ICON = 'ic_notification';

/** A key of `NSLocationTemporaryUsageDescriptionDictionary` in Info.plist. */
export const PRECISE_LOCATION_PURPOSE = 'CheckIn';

export const ENV_NAMES = {
  apiUrl: 'API_URL',
  sentryDsn: 'SENTRY_DSN',
  googleMapsKey: 'GOOGLE_MAPS_API_KEY',
};
