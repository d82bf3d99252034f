import { noop } from 'es-toolkit';
import { useAtom } from 'jotai';
import { useCallback, useEffect, useRef } from 'react';
import { useApi } from '../../api/ApiContext';
import { useDevice } from '../../device/DeviceContext';
import { pushPermissionAtom } from './pushPermission';
import { useResumeEffect } from './useResumeEffect';

/**
 * Keeps the phone's token registered for this session while notifications are allowed. Failures
 * are ignored, since each resume tries again.
 */
export function usePushRegistration(): void {
  const api = useApi();
  const { permissions, push } = useDevice();
  const [permission, setPermission] = useAtom(pushPermissionAtom);
  const registeredToken = useRef<string | null>(null);
  const isGranted = permission === 'granted';

  const registerToken = useCallback(
    async (token: string | null) => {
      if (token === null || token === registeredToken.current) return;
      await api.registerPushDevice({ token });
      registeredToken.current = token;
    },
    [api],
  );

  useEffect(() => {
    if (!isGranted) return undefined;
    push.getToken().then(registerToken).catch(noop);
    return push.addTokenListener((token) => void registerToken(token).catch(noop));
  }, [isGranted, push, registerToken]);

  useResumeEffect(() => {
    // The user may have changed the permission in the system's settings.
    permissions.checkPermission('notifications').then(setPermission).catch(noop);
    if (isGranted) push.getToken().then(registerToken).catch(noop);
  });
}
