import { Dirs, FileSystem } from 'react-native-file-access';
import type { FileStore } from '../src/device/files';

const directory = `${Dirs.DocumentDir}/files`;

async function ensureDirectory(): Promise<void> {
  if (!(await FileSystem.exists(directory))) await FileSystem.mkdir(directory);
}

export const files: FileStore = {
  async writeFile(name, base64) {
    await ensureDirectory();
    await FileSystem.writeFile(`${directory}/${name}`, base64, 'base64');
  },
  readFile: (name) => FileSystem.readFile(`${directory}/${name}`, 'base64'),
  deleteFile: (name) => FileSystem.unlink(`${directory}/${name}`),
  async listFiles() {
    await ensureDirectory();
    return FileSystem.ls(directory);
  },
};
