import Config from 'react-native-config';

/** Baked in from the env file when the app is built. `.env.example` describes each. */
export const BUILD_SETTINGS = {
  apiUrl: Config.API_URL ?? '',
  sentryDsn: Config.SENTRY_DSN?.trim() ?? '',
  googleMapsKey: Config.GOOGLE_MAPS_API_KEY?.trim() ?? '',
};
