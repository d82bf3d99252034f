import { getAdapter } from 'axios';
import WebSocket from 'ws';
import {
  createNetworkError,
  createSimulatedNetwork,
} from '../../dev/preview/device/createSimulatedNetwork';

/**
 * A real connection that a test can disturb:
 * - `setConnection('offline')` cuts requests and sockets, and tells the app, as the radio would.
 * - `isReachable = false` makes requests fail with no warning.
 * - `interceptRequest(config, sendRequest)` decides the fate of each request.
 *
 * `requests` holds the axios config of each request that reached the server.
 */
export function createFakeNetwork() {
  function sendRequest(config) {
    if (!network.isReachable) return Promise.reject(createNetworkError(config));
    network.requests.push(config);
    return getAdapter('fetch')(config);
  }

  function openSocket(url) {
    const socket = new WebSocket(url);
    network.sockets.push(socket);
    return socket;
  }

  const network = {
    isReachable: true,
    requests: [],
    sockets: [],
    interceptRequest: (_config, send) => send(),
    ...createSimulatedNetwork(
      (config) => network.interceptRequest(config, () => sendRequest(config)),
      openSocket,
    ),
  };
  return network;
}
