/// <reference lib="dom" />
import type { Page } from 'playwright-core';

interface StorageEntry {
  databaseName: string;
  key: string;
  value: string;
}

/** Runs in the page. Writes one entry where the preview's storage stand-in reads it. */
function writeStorageEntry({ databaseName, key, value }: StorageEntry): Promise<void> {
  return new Promise((resolve) => {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore('entries').put(value, key);
    request.onsuccess = () => resolve(request.result.close());
  });
}

/** Signs `user` in on the preview's first phone. `page` must be on the preview's origin. */
export async function storeSession(page: Page, user: { id: string; token: string }): Promise<void> {
  const entries = [
    { databaseName: 'keychain:1', key: 'secret', value: user.token },
    { databaseName: 'storage:1', key: 'accountId', value: user.id },
  ];
  for (const entry of entries) await page.evaluate(writeStorageEntry, entry);
}
