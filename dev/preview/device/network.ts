import { getAdapter } from 'axios';
import type { Network } from '../../../app/src/device/network';
import { addConditionsListener, readConditions } from './conditions';
import { createSimulatedNetwork } from './createSimulatedNetwork';

export function createNetwork(phoneId: string): Network {
  const network = createSimulatedNetwork(getAdapter('xhr'), (url) => new WebSocket(url));
  const applyConditions = () => network.setConnection(readConditions(phoneId).connection);
  applyConditions();
  addConditionsListener(phoneId, applyConditions);
  return network;
}
