import WebSocket from 'ws';
import { getAdapter } from 'axios';

/** A real connection, which a test can take away by setting `isReachable`. */
export function createFakeNetwork() {
  const network = {
    isReachable: true,
    httpAdapter: (config) =>
      network.isReachable
        ? getAdapter('fetch')(config)
        : Promise.reject(Object.assign(new Error('Network Error'), { config })),
    createSocket: (url) => new WebSocket(url),
    addConnectionListener: () => () => {},
  };
  return network;
}
