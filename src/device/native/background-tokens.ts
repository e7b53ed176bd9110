import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { BackgroundTokens } from '../background';

function serviceOf(name: string): string {
  return `app.callmark.background.${name}`;
}

export const backgroundTokens: BackgroundTokens = {
  async read(name) {
    const item = await getGenericPassword({ service: serviceOf(name) });
    return item ? item.password : null;
  },
  async save(name, token) {
    await setGenericPassword('background', token, {
      service: serviceOf(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear(name) {
    await resetGenericPassword({ service: serviceOf(name) });
  },
};
