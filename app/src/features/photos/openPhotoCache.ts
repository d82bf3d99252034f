import { hasErrorCode, resolvePhotoUrl, type PhotoSize } from '@pov/contract';
import type { QueryClient } from '@tanstack/react-query';
import { noop, withTimeout } from 'es-toolkit';
import type { FileStore } from '../../device/files';

/** About 30 MB at a card's size. */
export const maxCachedPhotoCount = 300;
const downloadTimeoutMs = 60_000;
const photoUrlPattern = /\/api\/photos\/([\da-f-]{36})/g;

export type PhotoCache = Awaited<ReturnType<typeof openPhotoCache>>;

/** The ids of the photos whose addresses occur anywhere in `data`. */
function listPhotoIds(data: unknown): string[] {
  const matches = JSON.stringify(data ?? null).matchAll(photoUrlPattern);
  return Array.from(matches, ([, photoId = '']) => photoId);
}

/**
 * Keeps the server's photos on the phone by id, since their addresses change daily. Opening it
 * deletes the photos that no response in `queryClient` refers to.
 */
export async function openPhotoCache(
  queryClient: QueryClient,
  directory: FileStore,
  serverUrl: string,
) {
  const queryCache = queryClient.getQueryCache();
  /** Least recently used first. */
  const fileNames = new Set(await directory.listFiles());
  const downloads = new Map<string, Promise<void>>();

  async function deleteFiles(names: string[]): Promise<void> {
    for (const name of names) fileNames.delete(name);
    // A file that cannot be deleted now is found again at the next launch.
    await Promise.all(names.map((name) => directory.deleteFile(name).catch(noop)));
  }

  function deletePhotos(shouldDelete: (photoId: string) => boolean): Promise<void> {
    return deleteFiles(
      [...fileNames].filter((name) => shouldDelete(name.replace(/\.\w+\.jpg$/, ''))),
    );
  }

  async function downloadPhoto(name: string, url: string): Promise<void> {
    try {
      await withTimeout(() => directory.downloadFile(name, url), downloadTimeoutMs);
    } finally {
      downloads.delete(name);
    }
  }

  /** Resolves with a local URI, after downloading the photo if the phone lacks it. */
  async function loadPhoto(photoUrl: string, size: PhotoSize): Promise<string> {
    const name = `${listPhotoIds(photoUrl)[0]}.${size}.jpg`;
    if (!fileNames.has(name)) {
      if (!downloads.has(name))
        downloads.set(name, downloadPhoto(name, resolvePhotoUrl(serverUrl, photoUrl, size)));
      await downloads.get(name);
    }
    fileNames.delete(name);
    fileNames.add(name);
    await deleteFiles([...fileNames].slice(0, -maxCachedPhotoCount));
    return directory.getFileUri(name);
  }

  /** Returns the function that stops watching for responses that say their subject is gone. */
  function deleteGonePhotosOnChange(): () => void {
    return queryCache.subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      if (!hasErrorCode(event.action.error, 'not_found')) return;
      const goneIds = listPhotoIds(event.query.state.data);
      void deletePhotos((photoId) => goneIds.includes(photoId));
    });
  }

  const referencedIds = new Set(listPhotoIds(queryCache.getAll().map(({ state }) => state.data)));
  void deletePhotos((photoId) => !referencedIds.has(photoId));
  return { loadPhoto, deleteGonePhotosOnChange };
}
