export const permissionNames = [
  'camera',
  'library',
  'contacts',
  'location',
  'notifications',
] as const;
export type PermissionName = (typeof permissionNames)[number];

/** `denied` can still be requested. `blocked` changes only in the system's settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  /** On Android this never gives `blocked`: only a request reveals that. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
