import type { Device } from '../../../app/src/device/Device';
import { contactBook } from './contacts';
import { createFileStore } from './files';
import { createLinks } from './links';
import { locator } from './location';
import { createNetwork } from './network';
import { createPermissions } from './permissions';
import { loadSkia, photoPicker } from './photos';
import { createPushReceiver } from './push';
import { sharing } from './sharing';
import { createStores } from './storage';
import { uncaughtErrors } from './uncaughtErrors';

export function createPreviewDevice(phoneId: string): Device {
  return {
    ...createStores(phoneId),
    network: createNetwork(phoneId),
    files: createFileStore(phoneId),
    permissions: createPermissions(phoneId),
    links: createLinks(phoneId),
    push: createPushReceiver(phoneId),
    photoPicker,
    loadSkia,
    locator,
    contactBook,
    sharing,
    uncaughtErrors,
    createId: () => crypto.randomUUID(),
    getCountry: () => /-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? 'US',
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
