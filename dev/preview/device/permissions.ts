import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../../app/src/device/permissions';
import { readConditions } from './conditions';

export function createPermissions(phoneId: string): Permissions {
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
