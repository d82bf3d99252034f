import type { ContactBook } from './contacts';
import type { FileStore } from './files';
import type { Links } from './links';
import type { Locator } from './location';
import type { Network } from './network';
import type { Permissions } from './permissions';
import type { PhotoPicker, SkiaApi } from './photos';
import type { PushReceiver } from './push';
import type { Sharing } from './sharing';
import type { KeyValueStorage, SecretStore } from './storage';
import type { UncaughtErrors } from './uncaughtErrors';

/** Everything that the app needs of a phone. The entry point hands it in. */
export interface Device {
  network: Network;
  storage: KeyValueStorage;
  secretStore: SecretStore;
  files: FileStore;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  loadSkia: () => Promise<SkiaApi>;
  locator: Locator;
  contactBook: ContactBook;
  push: PushReceiver;
  links: Links;
  sharing: Sharing;
  uncaughtErrors: UncaughtErrors;
  /** A random UUID. */
  createId: () => string;
  /** The ISO 3166 code of the phone's region. */
  getCountry: () => string;
  /** The IANA name. */
  getTimeZone: () => string;
}
