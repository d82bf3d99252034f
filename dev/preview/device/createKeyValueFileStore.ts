import axios from 'axios';
import { fromByteArray } from 'base64-js';
import { assertImageResponse, type FileStore } from '../../../app/src/device/files';
import type { Network } from '../../../app/src/device/network';
import type { KeyValueStorage } from '../../../app/src/device/storage';

/** Keeps each file as one base64 entry of `storage`. The preview and the tests share it. */
export function createKeyValueFileStore(storage: KeyValueStorage, network: Network): FileStore {
  async function readFile(name: string): Promise<string> {
    const base64 = await storage.getItem(name);
    if (base64 === null) throw new Error(`File ${name} does not exist.`);
    return base64;
  }

  return {
    readFile,
    writeFile: (name, base64) => storage.setItem(name, base64),
    async downloadFile(name, url) {
      const { status, headers, data } = await axios.get<ArrayBuffer>(url, {
        adapter: network.httpAdapter,
        responseType: 'arraybuffer',
      });
      assertImageResponse(status, headers['content-type']);
      await storage.setItem(name, fromByteArray(new Uint8Array(data)));
    },
    getFileUri: async (name) => `data:image/jpeg;base64,${await readFile(name)}`,
    deleteFile: (name) => storage.removeItem(name),
    listFiles: () => storage.getAllKeys(),
  };
}
