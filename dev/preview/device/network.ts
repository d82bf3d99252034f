import type { Network } from '../../../app/src/device/network';
import { readConditions } from './conditions';

export function createNetwork(phoneId: string): Network {
  return {
    httpAdapter: 'xhr',
    createSocket: (url) => new WebSocket(url),
    addConnectionListener(listener) {
      const reportConnection = () => listener(readConditions(phoneId).connection !== 'offline');
      addEventListener('online', reportConnection);
      return () => removeEventListener('online', reportConnection);
    },
  };
}
