import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { BackgroundTokens } from '../background';

function serviceOf(userId: string): string {
  return `app.callmark.background.${userId}`;
}

export const backgroundTokens: BackgroundTokens = {
  async read(userId) {
    const item = await getGenericPassword({ service: serviceOf(userId) });
    return item ? item.password : null;
  },
  async save(userId, token) {
    await setGenericPassword('background', token, {
      service: serviceOf(userId),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear(userId) {
    await resetGenericPassword({ service: serviceOf(userId) });
  },
};
