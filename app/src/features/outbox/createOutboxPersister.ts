import type { DehydratedState } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import type { AccountStorage } from '../../api/storage/createAccountStorage';
import { createPersister } from '../../api/storage/createPersister';
import type { DocumentFormat } from '../../api/storage/documents';
import { getItemKey, OutboxFailure, toOutboxEntry, type OutboxEntry } from './outboxItems';

const outboxFormat: DocumentFormat = { name: 'outbox', migrations: [] };

/** Holds none of TanStack Query's own state, so that upgrading it cannot break a stored queue. */
type StoredEntry = Pick<OutboxEntry, 'item' | 'failure'>;

/** An item that was in flight when the app was killed comes back paused, so that it is resumed. */
function buildMutation({ item, failure }: StoredEntry): DehydratedState['mutations'][number] {
  return {
    mutationKey: getItemKey(item),
    state: {
      variables: item,
      status: failure ? 'error' : 'pending',
      isPaused: !failure,
      error: failure && new OutboxFailure(failure.code, failure.message),
      submittedAt: item.queuedAtMs,
      failureCount: 1,
      failureReason: null,
      data: undefined,
      context: undefined,
    },
  };
}

export function createOutboxPersister(storage: AccountStorage): Persister {
  return createPersister<StoredEntry[]>(storage, outboxFormat, {
    buildDocument: ({ mutations }) =>
      mutations.map(toOutboxEntry).map(({ item, failure }) => ({ item, failure })),
    restoreState: (entries) => ({ queries: [], mutations: entries.map(buildMutation) }),
  });
}
