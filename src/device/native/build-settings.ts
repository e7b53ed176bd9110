import Config from 'react-native-config';
import { ENV_NAMES } from './logic/native-names';

/** Baked in from the env file when the app is built. `.env.example` describes each. */
export const BUILD_SETTINGS = {
  apiUrl: Config[ENV_NAMES.apiUrl] ?? '',
  sentryDsn: Config[ENV_NAMES.sentryDsn]?.trim() ?? '',
  googleMapsKey: Config[ENV_NAMES.googleMapsKey]?.trim() ?? '',
};
