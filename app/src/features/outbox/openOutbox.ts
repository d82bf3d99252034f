import { ApiError, getBackoffDelayMs, type ApiClient, type Ask, type Output } from '@pov/contract';
import { matchMutation, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { noop } from 'es-toolkit';
import { deleteFilesExcept, type AccountStorage } from '../../api/storage/createAccountStorage';
import { createOutboxPersister } from './createOutboxPersister';
import {
  getItemKey,
  listItemFileNames,
  OutboxFailure,
  outboxKey,
  toOutboxEntry,
  type OutboxEntry,
  type OutboxItem,
} from './outboxItems';
import { sendAsk } from './sendAsk';

export const saveFailureMessage =
  "Couldn't save this on your phone. Free up some space and try again.";

export interface OutboxListener {
  /** The vote leaves the stored queue once this resolves. */
  onVoteCast(result: Output<'castVote'>): Promise<void>;
  onAskCreated(ask: Ask): void;
  onUploadProgress(askId: string, fraction: number): void;
  /** For an item that was sent, but not at its first attempt. */
  onSentLate(item: OutboxItem): void;
  onFailure(item: OutboxItem, failure: OutboxFailure): void;
}

interface OutboxOptions {
  queryClient: QueryClient;
  api: ApiClient;
  storage: AccountStorage;
  listener: OutboxListener;
}

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;

/** Rethrows `error` if the item should be tried again, and otherwise throws an `OutboxFailure`. */
function classifyError(error: unknown): never {
  if (error instanceof OutboxFailure) throw error;
  if (!(error instanceof ApiError)) throw new OutboxFailure('device_error', saveFailureMessage);
  // An expired session keeps its items for the account's next sign-in.
  if (error.isTransient || error.code === 'signed_out') throw error;
  throw new OutboxFailure(error.code, error.message);
}

/**
 * Restores the account's queue of votes and asks, each of which is one mutation of `queryClient`.
 * Restored items stay paused until `queryClient.resumePausedMutations` is called.
 */
export async function openOutbox({ queryClient, api, storage, listener }: OutboxOptions) {
  const mutationCache = queryClient.getMutationCache();
  const directory = storage.openDirectory('outbox');
  const persister = createOutboxPersister(storage);
  const delayedItems = new WeakSet<OutboxItem>();

  function listEntries(): OutboxEntry[] {
    return mutationCache.findAll({ mutationKey: outboxKey }).map(toOutboxEntry);
  }

  function findMutation(item: OutboxItem) {
    return mutationCache.find({ mutationKey: getItemKey(item) });
  }

  /** False once `item` was removed or replaced, when an attempt may still be running. */
  function isQueued(item: OutboxItem): boolean {
    return findMutation(item)?.state.variables === item;
  }

  function removeMutation(item: OutboxItem): void {
    const mutation = findMutation(item);
    if (mutation) mutationCache.remove(mutation);
  }

  function saveQueue(): Promise<void> {
    return persistQueryClientSave({
      queryClient,
      persister,
      dehydrateOptions: {
        shouldDehydrateQuery: () => false,
        shouldDehydrateMutation: (mutation) => matchMutation({ mutationKey: outboxKey }, mutation),
      },
    });
  }

  async function saveItem(item: OutboxItem): Promise<void> {
    if (!isQueued(item)) throw new Error(`Outbox item ${item.id} is no longer queued.`);
    await saveQueue();
  }

  async function sendItem(item: OutboxItem): Promise<void> {
    await saveItem(item);
    if (item.kind === 'vote') {
      const { id, askId, choice } = item;
      return listener.onVoteCast(await api.castVote({ id, askId, choice }));
    }
    const ask = await sendAsk(item, {
      api,
      directory,
      saveProgress: () => saveItem(item),
      onUploadProgress: (fraction) => listener.onUploadProgress(item.id, fraction),
    });
    listener.onAskCreated(ask);
  }

  /** Starts sending `item`, in place of any with its key. Resolves once it is saved on the phone. */
  function enqueueItem(item: OutboxItem): Promise<void> {
    removeMutation(item);
    const mutation = mutationCache.build(queryClient, { mutationKey: getItemKey(item) });
    // The listener reports a failure, and the mutation keeps it.
    mutation.execute(item).catch(noop);
    return saveQueue();
  }

  async function removeItem(item: OutboxItem): Promise<void> {
    removeMutation(item);
    await saveQueue();
    await Promise.all(listItemFileNames(item).map((name) => directory.deleteFile(name)));
  }

  queryClient.setMutationDefaults<void, Error, OutboxItem>(outboxKey, {
    mutationFn: (item) => sendItem(item).catch(classifyError),
    networkMode: 'online',
    gcTime: Infinity,
    meta: { showsOwnError: true },
    retry: (_, error) => !(error instanceof OutboxFailure),
    retryDelay: getBackoffDelayMs,
    onSuccess(_, item) {
      if (!isQueued(item)) return;
      if (delayedItems.has(item)) listener.onSentLate(item);
      // If this fails, the next launch repeats the request, which is harmless.
      removeItem(item).catch(noop);
    },
  });

  mutationCache.subscribe((event) => {
    if (event.type !== 'updated' || !matchMutation({ mutationKey: outboxKey }, event.mutation))
      return;
    const { item, status } = toOutboxEntry(event.mutation);
    if (status !== 'sending') delayedItems.add(item);
    if (event.action.type === 'error' && isQueued(item)) {
      listener.onFailure(item, event.action.error as OutboxFailure);
      saveQueue().catch(noop);
    }
  });

  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity });
  await deleteFilesExcept(
    directory,
    listEntries().flatMap(({ item }) => listItemFileNames(item)),
  );
  return { directory, listEntries, enqueueItem, removeItem };
}
