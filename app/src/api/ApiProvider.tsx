import {
  focusManager,
  MutationCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { useShowToast } from '../ui/Toast';
import { ApiContext } from './ApiContext';
import { createServerConnection } from './createServerConnection';
import { describeError } from './describeError';
import { useSession } from './session';

declare module '@tanstack/react-query' {
  interface Register {
    /** A failed mutation shows its message as a toast, unless its screen shows it. */
    mutationMeta: { showsOwnError?: boolean };
  }
}

function createQueryClient(showToast: (message: string) => void): QueryClient {
  return new QueryClient({
    // The API client has already retried whatever got no response.
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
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
  const { session, endSession } = useSession();
  const showToast = useShowToast();
  const [queryClient] = useState(() => createQueryClient(showToast));
  const [connection] = useState(() =>
    createServerConnection({
      serverUrl,
      network,
      token: session?.token,
      onSessionExpired: () => void endSession('Please sign in again.'),
    }),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      subscription.remove();
      queryClient.clear();
    };
  }, [queryClient]);

  return (
    <ApiContext value={connection}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}
