import { onlineManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useSyncExternalStore } from 'react';
import { getBackoffDelayMs, type ApiClient } from '@pov/contract';
import { useDevice } from '../device/DeviceContext';
import { useAppStateChange } from './useAppStateChange';

function subscribeToOnlineState(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

/** Online means that requests get answers, not that the radio is on. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

/** Sends a small request, whose outcome sets the online state as every request's does. */
export function probeServer(api: ApiClient): Promise<unknown> {
  return api.getHealth(undefined).catch(noop);
}

/** Probes the server with backoff while offline, and at once on any sign of a change. */
export function useConnectivityProbe(api: ApiClient): void {
  const { network } = useDevice();
  const isOnline = useIsOnline();

  useAppStateChange((isActive) => isActive && !isOnline && probeServer(api));

  useEffect(
    () =>
      network.addConnectionListener((isConnected) => {
        if (isConnected !== onlineManager.isOnline()) void probeServer(api);
      }),
    [api, network],
  );

  useEffect(() => {
    if (isOnline) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    function scheduleProbe(probeCount: number): void {
      timer = setTimeout(() => {
        void probeServer(api);
        scheduleProbe(probeCount + 1);
      }, getBackoffDelayMs(probeCount));
    }
    scheduleProbe(1);
    return () => clearTimeout(timer);
  }, [api, isOnline]);
}
