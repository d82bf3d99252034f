import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '../device/DeviceContext';
import { useShowToast } from '../ui/Toast';
import { ApiContext } from './ApiContext';
import { useConnectivityProbe } from './connectivity';
import { createServerConnection } from './createServerConnection';
import { describeError } from './describeError';
import { useSession } from './session';
import { useAppStateChange } from './useAppStateChange';
import { useRevokeEndedSession } from './useRevokeEndedSession';

declare module '@tanstack/react-query' {
  interface Register {
    /** A failed mutation shows its message as a toast, unless its screen shows it. */
    mutationMeta: { showsOwnError?: boolean };
  }
}

/** A response that leaves memory also leaves the stored cache. */
const unusedQueryLifetimeMs = 24 * 60 * 60_000;

function createQueryClient(showToast: (message: string) => void): QueryClient {
  return new QueryClient({
    // The API client has already retried whatever got no response.
    defaultOptions: {
      queries: {
        retry: false,
        networkMode: 'always',
        gcTime: unusedQueryLifetimeMs,
        refetchOnReconnect: ({ state }) => state.status === 'error' && 'always',
      },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _input, _context, mutation) {
        if (!mutation.meta?.showsOwnError) showToast(describeError(error));
      },
    }),
  });
}

/** The client and the query cache of one session, or of none. */
export function ApiProvider({ serverUrl, children }: { serverUrl: string; children: ReactNode }) {
  const { network } = useDevice();
  const { session, expireSession } = useSession();
  const showToast = useShowToast();
  const [queryClient] = useState(() => createQueryClient(showToast));
  const [connection] = useState(() =>
    createServerConnection({
      serverUrl,
      network,
      token: session?.token,
      onSessionExpired: () => void expireSession(),
    }),
  );

  useEffect(() => {
    // A new connection counts as online until one of its requests gets no response.
    onlineManager.setOnline(true);
    return () => {
      connection.close();
      queryClient.clear();
    };
  }, [connection, queryClient]);
  useAppStateChange((isActive) => focusManager.setFocused(isActive));
  useConnectivityProbe(connection.api);
  useRevokeEndedSession(connection);

  return (
    <ApiContext value={connection}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}
