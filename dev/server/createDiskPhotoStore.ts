import { mkdirSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PhotoStore } from '@pov/server';

export function createDiskPhotoStore(directory: string): PhotoStore {
  mkdirSync(directory, { recursive: true });
  return {
    putPhoto: (key, bytes) => writeFile(join(directory, key), bytes),
    getPhoto: (key) =>
      readFile(join(directory, key)).catch((error: unknown) => {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }),
    deletePhoto: (key) => rm(join(directory, key), { force: true }),
  };
}
