import type { ApiClient } from '@pov/contract';
import { createRequiredContext } from '../state/createRequiredContext';

export interface ServerClock {
  /** The server's time minus the phone's, at the last response. */
  offsetMs: number;
}

export interface ServerConnection {
  serverUrl: string;
  api: ApiClient;
  clock: ServerClock;
  /** Milliseconds since the epoch by the server's clock, whatever the phone's says. */
  getServerTime: () => number;
}

export const [ApiContext, useServerConnection] =
  createRequiredContext<ServerConnection>('ApiContext');

export function useApi(): ApiClient {
  return useServerConnection().api;
}
