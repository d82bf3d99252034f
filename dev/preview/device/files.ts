import type { FileStore } from '../../../app/src/device/files';
import { createKeyValueFileStore } from './createKeyValueFileStore';
import { createNetwork } from './network';
import { createStorage } from './storage';

export function createFileStore(phoneId: string): FileStore {
  return createKeyValueFileStore(createStorage(`files:${phoneId}`), createNetwork(phoneId));
}
