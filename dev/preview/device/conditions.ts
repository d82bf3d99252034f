import type { PermissionName } from '../../../app/src/device/permissions';
import type { Connection } from './createSimulatedNetwork';

/** What the preview page has set for one phone. */
export interface Conditions {
  connection: Connection;
  deniedPermissions: PermissionName[];
}

const defaultConditions: Conditions = { connection: 'online', deniedPermissions: [] };

function getStorageKey(phoneId: string): string {
  return `conditions:${phoneId}`;
}

export function readConditions(phoneId: string): Conditions {
  const json = localStorage.getItem(getStorageKey(phoneId));
  return json ? (JSON.parse(json) as Conditions) : defaultConditions;
}

export function writeConditions(phoneId: string, conditions: Conditions): void {
  localStorage.setItem(getStorageKey(phoneId), JSON.stringify(conditions));
}

/** Calls `listener` in a phone's frame when the preview page changes its conditions. */
export function addConditionsListener(phoneId: string, listener: () => void): void {
  addEventListener('storage', ({ key }) => {
    if (key === getStorageKey(phoneId)) listener();
  });
}
