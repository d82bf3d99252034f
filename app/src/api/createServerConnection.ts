import { createApiClient } from '@pov/contract';
import { onlineManager } from '@tanstack/react-query';
import type { Network } from '../device/network';
import type { ServerConnection } from './ApiContext';

interface ConnectionOptions {
  serverUrl: string;
  network: Network;
  token: string | undefined;
  retryDelayMs?: number;
  onSessionExpired: () => void;
}

/** A client whose responses set the clock offset and the online state, until it is closed. */
export function createServerConnection({
  network,
  onSessionExpired,
  ...clientOptions
}: ConnectionOptions): ServerConnection & { close: () => void } {
  const clock = { offsetMs: 0 };
  let isClosed = false;
  const api = createApiClient({
    ...clientOptions,
    adapter: network.httpAdapter,
    onResponse(serverTimeMs) {
      clock.offsetMs = serverTimeMs - Date.now();
      if (!isClosed) onlineManager.setOnline(true);
    },
    onError({ code }) {
      if (isClosed) return;
      if (code === 'unreachable') onlineManager.setOnline(false);
      if (code === 'signed_out') onSessionExpired();
    },
  });

  return {
    serverUrl: clientOptions.serverUrl,
    api,
    clock,
    getServerTime: () => Date.now() + clock.offsetMs,
    close() {
      isClosed = true;
    },
  };
}
