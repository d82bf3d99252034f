import type { Socket } from '@pov/contract';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { delay, noop } from 'es-toolkit';
import type { Network } from '../../../app/src/device/network';

/** `hanging` has a signal, but nothing gets through until it times out. */
export const connections = ['online', 'offline', 'hanging'] as const;
export type Connection = (typeof connections)[number];

interface SimulatedNetwork extends Network {
  httpAdapter: AxiosAdapter;
  setConnection: (connection: Connection) => void;
}

export function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

function createFailingSocket(): Socket {
  return {
    send: noop,
    close: noop,
    addEventListener(type: string, listener: (event: object) => void) {
      if (type === 'close') setTimeout(() => listener({}), 0);
    },
  };
}

/** A real network that can be cut or made to hang. The preview and the tests share it. */
export function createSimulatedNetwork(
  sendRequest: AxiosAdapter,
  openSocket: (url: string) => Socket,
): SimulatedNetwork {
  const sockets = new Set<Socket>();
  const listeners = new Set<(isConnected: boolean) => void>();
  let connection: Connection = 'online';

  async function requireConnection(config: InternalAxiosRequestConfig): Promise<void> {
    if (connection === 'online') return;
    if (connection === 'hanging') await delay(config.timeout ?? 0);
    throw createNetworkError(config);
  }

  return {
    async httpAdapter(config) {
      await requireConnection(config);
      const response = await sendRequest(config);
      // A connection that drops in mid-request loses the response.
      await requireConnection(config);
      return response;
    },
    createSocket(url) {
      if (connection !== 'online') return createFailingSocket();
      const socket = openSocket(url);
      sockets.add(socket);
      socket.addEventListener('close', () => sockets.delete(socket));
      return socket;
    },
    addConnectionListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setConnection(newConnection) {
      connection = newConnection;
      if (connection !== 'online') sockets.forEach((socket) => socket.close());
      listeners.forEach((listener) => listener(connection !== 'offline'));
    },
  };
}
