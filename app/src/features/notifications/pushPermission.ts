import { noop } from 'es-toolkit';
import { atom, useSetAtom } from 'jotai';
import { useCallback, useEffect } from 'react';
import { useDevice } from '../../device/DeviceContext';
import type { PermissionStatus } from '../../device/permissions';

/** The permission belongs to the phone, so this key belongs to no account. */
const requestedKey = 'hasRequestedPushPermission';

/** Null until `usePushRegistration` has checked it. */
export const pushPermissionAtom = atom<PermissionStatus | null>(null);

export function useRequestPushPermission(): () => Promise<PermissionStatus> {
  const { permissions, storage } = useDevice();
  const setPermission = useSetAtom(pushPermissionAtom);
  return useCallback(async () => {
    await storage.setItem(requestedKey, 'true');
    const status = await permissions.requestPermission('notifications');
    setPermission(status);
    return status;
  }, [permissions, storage, setPermission]);
}

/** Shows the system's prompt once per phone, as soon as `isEnabled`. */
export function useFirstPushPermissionRequest(isEnabled = true): void {
  const { storage } = useDevice();
  const requestPermission = useRequestPushPermission();
  useEffect(() => {
    async function requestOnce(): Promise<void> {
      if ((await storage.getItem(requestedKey)) === null) await requestPermission();
    }
    // The app works without the permission, and Settings offers it again.
    if (isEnabled) requestOnce().catch(noop);
  }, [isEnabled, storage, requestPermission]);
}
