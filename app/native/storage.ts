import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage, SecretStore } from '../src/device/storage';

const service = 'session';

export const storage: KeyValueStorage = createAsyncStorage('app');

export const secretStore: SecretStore = {
  async readSecret() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    await setGenericPassword(service, secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async deleteSecret() {
    await resetGenericPassword({ service });
  },
};
