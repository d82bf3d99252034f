import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage, SecretStore } from '../../../app/src/device/storage';

export function createStorage(name: string): KeyValueStorage {
  const store = createStore(name, 'entries');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
  };
}

export function createStores(phoneId: string): {
  storage: KeyValueStorage;
  secretStore: SecretStore;
} {
  const keychain = createStorage(`keychain:${phoneId}`);
  return {
    storage: createStorage(`storage:${phoneId}`),
    secretStore: {
      readSecret: () => keychain.getItem('secret'),
      writeSecret: (secret) => keychain.setItem('secret', secret),
      deleteSecret: () => keychain.removeItem('secret'),
    },
  };
}
