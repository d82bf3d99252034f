import { hasErrorCode, type ApiClient } from '@pov/contract';
import type { QueryClient } from '@tanstack/react-query';
import { delay, once } from 'es-toolkit';
import { createContext, use } from 'react';
import { createWebClient } from '../shared/api';

const minRefreshIntervalMs = 700;

interface Connection {
  api: ApiClient;
  /** Milliseconds since the epoch by the server's clock. */
  getServerTime: () => number;
  /** Refetches what is on screen. Calls during a refetch share one more. */
  refreshQueries: () => void;
  signOut: () => Promise<void>;
}

function createQueryRefresher(queryClient: QueryClient): () => void {
  let isStale = false;
  let isRefreshing = false;

  async function refreshUntilCurrent(): Promise<void> {
    isRefreshing = true;
    while (isStale) {
      isStale = false;
      await Promise.all([queryClient.invalidateQueries(), delay(minRefreshIntervalMs)]);
    }
    isRefreshing = false;
  }

  return () => {
    isStale = true;
    if (!isRefreshing) void refreshUntilCurrent();
  };
}

interface ConnectionListeners {
  onSessionEnded: (message?: string) => void;
  onReachabilityChange: (isReachable: boolean) => void;
}

export function createConnection(
  token: string,
  queryClient: QueryClient,
  { onSessionEnded, onReachabilityChange }: ConnectionListeners,
): Connection {
  // Requests that are still in flight fail too, and must not end the next session.
  const endSession = once(onSessionEnded);
  let clockOffsetMs = 0;
  const api = createWebClient({
    token,
    onResponse(serverTimeMs) {
      clockOffsetMs = serverTimeMs - Date.now();
      onReachabilityChange(true);
    },
    onError(error) {
      if (hasErrorCode(error, 'unreachable', 'unavailable')) onReachabilityChange(false);
      if (hasErrorCode(error, 'signed_out', 'moderator_required', 'suspended')) {
        endSession(error.message);
      }
    },
  });

  return {
    api,
    getServerTime: () => Date.now() + clockOffsetMs,
    refreshQueries: createQueryRefresher(queryClient),
    async signOut() {
      await api.claimModerationItem({ itemId: null });
      await api.signOut();
      endSession();
    },
  };
}

export const ConnectionContext = createContext<Connection | null>(null);

export function useConnection(): Connection {
  const connection = use(ConnectionContext);
  if (!connection) throw new Error('useConnection needs a ConnectionContext provider.');
  return connection;
}
