import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../src/device/network';

// On iOS, NetInfo would otherwise poll a Google server. The app probes its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  // React Native reports upload progress through XMLHttpRequest alone.
  httpAdapter: 'xhr',
  createSocket: (url) => new WebSocket(url),
  addConnectionListener: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
