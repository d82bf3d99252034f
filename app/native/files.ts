import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as createUuid } from 'uuid';
import { assertImageResponse, type FileStore } from '../src/device/files';

const directory = `${Dirs.DocumentDir}/files`;

async function ensureDirectory(): Promise<void> {
  try {
    await FileSystem.mkdir(directory);
  } catch (error) {
    // Android rejects if it exists. Checking first would race with a concurrent download.
    if (!(await FileSystem.exists(directory))) throw error;
  }
}

async function deletePath(path: string): Promise<void> {
  if (await FileSystem.exists(path)) await FileSystem.unlink(path);
}

/** Writes to a temporary path first, so that a killed app leaves no partial file under `name`. */
async function replaceFile(name: string, write: (path: string) => Promise<void>): Promise<void> {
  const path = `${directory}/${name}`;
  const temporaryPath = `${path}.${createUuid()}.tmp`;
  await ensureDirectory();
  try {
    await write(temporaryPath);
    await deletePath(path);
    await FileSystem.mv(temporaryPath, path);
  } finally {
    await deletePath(temporaryPath);
  }
}

export const files: FileStore = {
  writeFile: (name, base64) =>
    replaceFile(name, (path) => FileSystem.writeFile(path, base64, 'base64')),
  downloadFile: (name, url) =>
    replaceFile(name, async (path) => {
      const response = await FileSystem.fetch(url, { path });
      assertImageResponse(response.status, response.getHeader('content-type'));
    }),
  readFile: (name) => FileSystem.readFile(`${directory}/${name}`, 'base64'),
  getFileUri: (name) => Promise.resolve(`file://${directory}/${name}`),
  deleteFile: (name) => deletePath(`${directory}/${name}`),
  listFiles: async () => ((await FileSystem.exists(directory)) ? FileSystem.ls(directory) : []),
};
