import { createApiClient, hasErrorCode } from '@pov/contract';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import type { Device } from '../device/Device';
import { useDevice } from '../device/DeviceContext';
import { probeServer, useIsOnline } from './connectivity';
import type { ServerConnection } from './ApiContext';
import { useSession } from './session';

async function revokeToken(device: Device, serverUrl: string, token: string): Promise<void> {
  const { network, push, secretStore } = device;
  const api = createApiClient({ serverUrl, token, adapter: network.httpAdapter });
  await api.signOut(undefined).catch((error: unknown) => {
    if (!hasErrorCode(error, 'signed_out')) throw error;
  });
  // The user may have signed in again in the meantime.
  if ((await secretStore.readSecret()) !== token) return;
  await secretStore.deleteSecret();
  // The server dropped the push registration with the session, so a failure here is harmless.
  await push.deleteToken().catch(noop);
}

/** Revokes the last session's token and push token, as soon as there is a connection. */
export function useRevokeEndedSession({ serverUrl, api }: ServerConnection): void {
  const device = useDevice();
  const { endedToken } = useSession();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (endedToken && isOnline)
      revokeToken(device, serverUrl, endedToken).catch(() => probeServer(api));
  }, [api, device, endedToken, isOnline, serverUrl]);
}
