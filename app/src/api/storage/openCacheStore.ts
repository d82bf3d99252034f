import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { noop, throttle } from 'es-toolkit';
import type { ServerClock } from '../ApiContext';
import { getQueryResource } from '../queries';
import type { AccountStorage } from './createAccountStorage';
import { createPersister } from './createPersister';
import type { DocumentFormat } from './documents';
import { getResponseSignature, selectStoredQueries, type DehydratedQuery } from './storedQueries';

const cacheFormat: DocumentFormat = { name: 'cache', migrations: [] };
const saveIntervalMs = 3000;

interface CacheDocument {
  clockOffsetMs: number;
  /** By endpoint name. */
  signatures: Record<string, string | undefined>;
  queries: DehydratedQuery[];
}

function getEndpointName({ queryKey }: DehydratedQuery): string {
  return String(queryKey[0]);
}

function createCachePersister(storage: AccountStorage, clock: ServerClock): Persister {
  return createPersister<CacheDocument>(storage, cacheFormat, {
    buildDocument(state) {
      const queries = selectStoredQueries(state.queries);
      const signatures = Object.fromEntries(
        queries.map(getEndpointName).map((name) => [name, getResponseSignature(name)]),
      );
      return { clockOffsetMs: clock.offsetMs, signatures, queries };
    },
    restoreState({ clockOffsetMs, signatures, queries }) {
      clock.offsetMs = clockOffsetMs;
      const isCurrent = (name: string) => signatures[name] === getResponseSignature(name);
      return {
        mutations: [],
        queries: queries.filter((query) => isCurrent(getEndpointName(query))),
      };
    },
  });
}

/** Restores the account's API responses into `queryClient`. */
export async function openCacheStore(
  queryClient: QueryClient,
  storage: AccountStorage,
  clock: ServerClock,
) {
  const persister = createCachePersister(storage, clock);
  // The app works without its cache, so a failure to read or write it is ignored.
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(noop);

  function saveCache(): Promise<void> {
    return persistQueryClientSave({
      queryClient,
      persister,
      dehydrateOptions: {
        shouldDehydrateMutation: () => false,
        shouldDehydrateQuery: ({ queryKey, state }) =>
          getQueryResource(queryKey) !== undefined && state.data !== undefined,
      },
    }).catch(noop);
  }

  /** Returns the function that stops saving. */
  function saveOnChange(): () => void {
    const scheduleSave = throttle(() => void saveCache(), saveIntervalMs);
    const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && ['success', 'error'].includes(event.action.type))
        scheduleSave();
    });
    return () => {
      unsubscribe();
      scheduleSave.cancel();
    };
  }

  return { saveCache, saveOnChange };
}
