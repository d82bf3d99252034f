import { createApiClient } from '@pov/contract';
import type { Network } from '../device/network';
import type { ServerConnection } from './ApiContext';

interface ConnectionOptions {
  serverUrl: string;
  network: Network;
  token: string | undefined;
  onSessionExpired: () => void;
}

export function createServerConnection({
  serverUrl,
  network,
  token,
  onSessionExpired,
}: ConnectionOptions): ServerConnection {
  let clockOffsetMs = 0;
  const api = createApiClient({
    serverUrl,
    token,
    adapter: network.httpAdapter,
    onResponse(serverTimeMs) {
      clockOffsetMs = serverTimeMs - Date.now();
    },
    onError({ code }) {
      if (code === 'signed_out') onSessionExpired();
    },
  });
  return { serverUrl, api, getServerTime: () => Date.now() + clockOffsetMs };
}
