import type { HttpAdapter, Socket } from '@pov/contract';

export interface Network {
  httpAdapter: HttpAdapter;
  createSocket: (url: string) => Socket;
  /** The radio's state, which is only a hint. Returns the function that removes `listener`. */
  addConnectionListener(listener: (isConnected: boolean) => void): () => void;
}
