import type { PermissionName } from '../../../app/src/device/permissions';

/** What the preview page has set for one phone. */
export interface Conditions {
  connection: 'online' | 'offline' | 'hanging';
  deniedPermissions: PermissionName[];
}

const defaultConditions: Conditions = { connection: 'online', deniedPermissions: [] };

export function readConditions(phoneId: string): Conditions {
  const json = localStorage.getItem(`conditions:${phoneId}`);
  return json ? (JSON.parse(json) as Conditions) : defaultConditions;
}
