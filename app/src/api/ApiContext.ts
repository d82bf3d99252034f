import type { ApiClient } from '@pov/contract';
import { createRequiredContext } from '../state/createRequiredContext';

export interface ServerConnection {
  serverUrl: string;
  api: ApiClient;
  /** Milliseconds since the epoch by the server's clock, whatever the phone's says. */
  getServerTime: () => number;
}

export const [ApiContext, useServerConnection] =
  createRequiredContext<ServerConnection>('ApiContext');

export function useApi(): ApiClient {
  return useServerConnection().api;
}
