import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../../app/src/device/permissions';
import { addConditionsListener, readConditions } from './conditions';

export function createPermissions(phoneId: string): Permissions {
  // To the app, a change looks like a return from the system's settings.
  addConditionsListener(phoneId, () => document.dispatchEvent(new Event('visibilitychange')));

  function getStatus(name: PermissionName): Promise<PermissionStatus> {
    return Promise.resolve(
      readConditions(phoneId).deniedPermissions.includes(name) ? 'blocked' : 'granted',
    );
  }
  return {
    checkPermission: getStatus,
    requestPermission: getStatus,
    openSettings: () =>
      Promise.resolve(alert("This phone's permissions are below it, on the preview page.")),
  };
}
