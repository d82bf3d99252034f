import { randomUUID } from 'node:crypto';
import { createKeyValueFileStore } from '../../dev/preview/device/createKeyValueFileStore';
import { createPhoto } from '../support/photos';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeUncaughtErrors } from './createFakeUncaughtErrors';
import { createMemoryStorage } from './createMemoryStorage';
import { loadSkia } from './loadSkia';

function createListenerSet() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitValue: (value) => listeners.forEach((listener) => listener(value)),
  };
}

function createSecretStore() {
  const storage = createMemoryStorage();
  return {
    readSecret: () => storage.getItem('secret'),
    writeSecret: (secret) => storage.setItem('secret', secret),
    deleteSecret: () => storage.removeItem('secret'),
  };
}

function createFileStore(network) {
  const storage = createMemoryStorage();
  return { entries: storage.entries, ...createKeyValueFileStore(storage, network) };
}

/** Each permission starts as not yet asked. A request is granted unless `statuses` has it blocked. */
function createPermissions() {
  const statuses = {};
  return {
    statuses,
    checkPermission: async (name) => statuses[name] ?? 'denied',
    requestPermission: jest.fn(async (name) => (statuses[name] ??= 'granted')),
    openSettings: jest.fn(async () => {}),
  };
}

function createLinks() {
  const { addListener, emitValue } = createListenerSet();
  const links = {
    initialUrl: null,
    getInitialUrl: async () => links.initialUrl,
    addUrlListener: addListener,
    receiveUrl: emitValue,
    openInBrowser: jest.fn(async () => {}),
  };
  return links;
}

function createPushReceiver() {
  const tokenListeners = createListenerSet();
  const openListeners = createListenerSet();
  const token = randomUUID();
  return {
    getToken: jest.fn(async () => token),
    deleteToken: jest.fn(async () => {}),
    addTokenListener: tokenListeners.addListener,
    addOpenListener: openListeners.addListener,
    changeToken: tokenListeners.emitValue,
    openPush: openListeners.emitValue,
  };
}

/** A phone in memory. Launching the app again with the same device is a restart. */
export function createFakeDevice() {
  const network = createFakeNetwork();
  return {
    network,
    storage: createMemoryStorage(),
    secretStore: createSecretStore(),
    files: createFileStore(network),
    permissions: createPermissions(),
    links: createLinks(),
    push: createPushReceiver(),
    photoPicker: { pickPhoto: jest.fn(async () => (await createPhoto()).toString('base64')) },
    loadSkia,
    uncaughtErrors: createFakeUncaughtErrors(),
    locator: { getCoarseLocation: jest.fn(async () => ({ latitude: 38.71, longitude: -9.14 })) },
    contactBook: { listEntries: jest.fn(async () => []) },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareDownload: jest.fn(async () => {}),
      deleteDownloads: jest.fn(async () => {}),
    },
    createId: () => randomUUID(),
    getCountry: () => 'US',
    getTimeZone: () => 'UTC',
  };
}
