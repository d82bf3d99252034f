import type { FileStore } from '../../../app/src/device/files';
import { createStorage } from './storage';

export function createFileStore(phoneId: string): FileStore {
  const storage = createStorage(`files:${phoneId}`);
  return {
    writeFile: (name, base64) => storage.setItem(name, base64),
    async readFile(name) {
      const base64 = await storage.getItem(name);
      if (base64 === null) throw new Error(`File ${name} does not exist.`);
      return base64;
    },
    deleteFile: (name) => storage.removeItem(name),
    listFiles: () => storage.getAllKeys(),
  };
}
