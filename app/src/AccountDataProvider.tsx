import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useStore } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useServerConnection, type ServerConnection } from './api/ApiContext';
import { AccountStorageContext } from './api/storage/AccountStorageContext';
import { createAccountStorage, type AccountStorage } from './api/storage/createAccountStorage';
import { openCacheStore } from './api/storage/openCacheStore';
import { useAppStateChange } from './api/useAppStateChange';
import { useDevice } from './device/DeviceContext';
import { DraftStoreContext } from './features/asks/compose/draft';
import { openDraftStore } from './features/asks/compose/openDraftStore';
import { createOutboxListener } from './features/outbox/createOutboxListener';
import { openOutbox } from './features/outbox/openOutbox';
import { OutboxContext } from './features/outbox/useOutbox';
import { openPhotoCache } from './features/photos/openPhotoCache';
import { PhotoCacheContext } from './features/photos/useCachedPhoto';

async function openAccountData(
  storage: AccountStorage,
  { api, clock, serverUrl }: ServerConnection,
  queryClient: QueryClient,
  atomStore: ReturnType<typeof useStore>,
) {
  // After a crash, the client still holds the mutations of the outbox that was open before it.
  queryClient.getMutationCache().clear();
  const cacheStore = await openCacheStore(queryClient, storage, clock);
  const listener = createOutboxListener(queryClient, atomStore, cacheStore.saveCache);
  const outbox = await openOutbox({ queryClient, api, storage, listener });
  const queuedIds = outbox.listEntries().map(({ item }) => item.id);
  const [draftStore, photoCache] = await Promise.all([
    openDraftStore(atomStore, storage, queuedIds),
    openPhotoCache(queryClient, storage.openDirectory('photos'), serverUrl),
  ]);
  return { storage, cacheStore, outbox, draftStore, photoCache };
}

type AccountData = Awaited<ReturnType<typeof openAccountData>>;

/** Restores the account's cache, outbox, draft and photos before any screen reads them. */
export function AccountDataProvider({
  accountId,
  children,
}: {
  accountId: string;
  children: ReactNode;
}) {
  const device = useDevice();
  const connection = useServerConnection();
  const queryClient = useQueryClient();
  const atomStore = useStore();
  const { showBoundary } = useErrorBoundary();
  const [data, setData] = useState<AccountData | null>(null);

  useEffect(() => {
    const storage = createAccountStorage(device, accountId);
    // Starting without the stored queue would overwrite it, so a failed read stops the app.
    openAccountData(storage, connection, queryClient, atomStore).then(setData, showBoundary);
    return storage.close;
  }, [accountId, atomStore, connection, device, queryClient, showBoundary]);

  useEffect(() => {
    if (!data) return undefined;
    void queryClient.resumePausedMutations();
    const cleanups = [data.cacheStore.saveOnChange(), data.photoCache.deleteGonePhotosOnChange()];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [data, queryClient]);

  useAppStateChange((isActive) => !isActive && data?.cacheStore.saveCache());

  if (!data) return null;
  return (
    <AccountStorageContext value={data.storage}>
      <OutboxContext value={data.outbox}>
        <DraftStoreContext value={data.draftStore}>
          <PhotoCacheContext value={data.photoCache}>{children}</PhotoCacheContext>
        </DraftStoreContext>
      </OutboxContext>
    </AccountStorageContext>
  );
}
