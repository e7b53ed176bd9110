import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  type SetOptions,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Vault } from '../vault';
import { indexedVault, type Secrets } from './logic/indexed-vault';
import { biometryOf } from './logic/outcomes';

/** Android writes RSA with the public key and so never prompts, as it would for AES. */
const GATED: SetOptions = {
  accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
  storage: STORAGE_TYPE.RSA,
};
const UNGATED: SetOptions = { storage: STORAGE_TYPE.AES_GCM_NO_AUTH };

const keychain: Secrets = {
  write: (service, secret, gated) =>
    setGenericPassword('session', secret, {
      service,
      // A refresh may finish just after the screen has locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      ...(gated ? GATED : UNGATED),
    }),
  async read(service, authenticationPrompt) {
    const item = await getGenericPassword({ service, authenticationPrompt });
    return item ? item.password : null;
  },
  erase: service => resetGenericPassword({ service }),
};

export const vault: Vault = {
  biometry: async () => biometryOf(await getSupportedBiometryType()),
  ...indexedVault(keychain, createAsyncStorage('vault-index')),
};
