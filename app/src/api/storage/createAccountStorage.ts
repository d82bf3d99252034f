import { Mutex } from 'es-toolkit';
import type { Device } from '../../device/Device';
import type { FileStore } from '../../device/files';
import { parseDocument, serializeDocument, type DocumentFormat } from './documents';

export type AccountStorage = ReturnType<typeof createAccountStorage>;

/** The documents and files that one account keeps on the phone. */
export function createAccountStorage(
  { storage, files }: Pick<Device, 'storage' | 'files'>,
  accountId: string,
) {
  const accountPrefix = `${accountId}.`;
  const writeMutex = new Mutex();
  let isClosed = false;

  async function runInOrder(write: () => Promise<unknown>): Promise<void> {
    await writeMutex.acquire();
    try {
      await write();
    } finally {
      writeMutex.release();
    }
  }

  function runWrite(write: () => Promise<unknown>): Promise<void> {
    if (isClosed) return Promise.reject(new Error(`The storage of ${accountId} is closed.`));
    return runInOrder(write);
  }

  async function readDocument<Data>(format: DocumentFormat): Promise<Data | undefined> {
    const key = accountPrefix + format.name;
    const json = await storage.getItem(key);
    if (json === null) return undefined;
    try {
      return parseDocument(format, json) as Data;
    } catch {
      // The copy outlasts the next write, so that a later release can still recover it.
      await runWrite(() => storage.setItem(`${key}.unreadable`, json));
      return undefined;
    }
  }

  /** Writes take effect in the order of their calls. */
  function writeDocument(format: DocumentFormat, data: unknown): Promise<void> {
    const json = serializeDocument(format, data);
    return runWrite(() => storage.setItem(accountPrefix + format.name, json));
  }

  function openDirectory(directoryName: string): FileStore {
    const prefix = `${accountPrefix}${directoryName}.`;
    return {
      readFile: (name) => files.readFile(prefix + name),
      getFileUri: (name) => files.getFileUri(prefix + name),
      writeFile: (name, base64) => runWrite(() => files.writeFile(prefix + name, base64)),
      deleteFile: (name) => runWrite(() => files.deleteFile(prefix + name)),
      // A download must not hold up other writes, so it can outlast `close`.
      async downloadFile(name, url) {
        await files.downloadFile(prefix + name, url);
        if (isClosed) await files.deleteFile(prefix + name);
      },
      async listFiles() {
        const names = await files.listFiles();
        return names
          .filter((name) => name.startsWith(prefix))
          .map((name) => name.slice(prefix.length));
      },
    };
  }

  /** Rejects all later writes, so that a late response cannot store anything. */
  function close(): void {
    isClosed = true;
  }

  function eraseAll(): Promise<void> {
    close();
    const isOwn = (name: string) => name.startsWith(accountPrefix);
    return runInOrder(async () => {
      const keys = (await storage.getAllKeys()).filter(isOwn);
      await Promise.all(keys.map((key) => storage.removeItem(key)));
      const fileNames = (await files.listFiles()).filter(isOwn);
      await Promise.all(fileNames.map((name) => files.deleteFile(name)));
    });
  }

  return { readDocument, writeDocument, openDirectory, close, eraseAll };
}

export async function deleteFilesExcept(directory: FileStore, keptNames: string[]): Promise<void> {
  const unusedNames = (await directory.listFiles()).filter((name) => !keptNames.includes(name));
  await Promise.all(unusedNames.map((name) => directory.deleteFile(name)));
}
