import 'react-native-get-random-values';
import { Skia } from '@shopify/react-native-skia';
import { getCountry, getTimeZone } from 'react-native-localize';
import { v4 as createUuid } from 'uuid';
import type { Device } from '../src/device/Device';
import { contactBook } from './contacts';
import { files } from './files';
import { links } from './links';
import { locator } from './location';
import { network } from './network';
import { permissions } from './permissions';
import { photoPicker } from './photos';
import { push } from './push';
import { sharing } from './sharing';
import { secretStore, storage } from './storage';
import { uncaughtErrors } from './uncaughtErrors';

export const device: Device = {
  network,
  storage,
  secretStore,
  files,
  permissions,
  photoPicker,
  locator,
  contactBook,
  push,
  links,
  sharing,
  uncaughtErrors,
  loadSkia: () => Promise.resolve(Skia),
  createId: () => createUuid(),
  getCountry,
  getTimeZone,
};
