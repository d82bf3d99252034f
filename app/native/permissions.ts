import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../src/device/permissions';

const systemPermissions: Partial<Record<PermissionName, Permission>> =
  Platform.OS === 'ios'
    ? {
        camera: PERMISSIONS.IOS.CAMERA,
        library: PERMISSIONS.IOS.PHOTO_LIBRARY,
        contacts: PERMISSIONS.IOS.CONTACTS,
        location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
      }
    : {
        // Android's system photo picker needs no permission.
        camera: PERMISSIONS.ANDROID.CAMERA,
        contacts: PERMISSIONS.ANDROID.READ_CONTACTS,
        location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      };

const statuses: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export const permissions: Permissions = {
  async checkPermission(name) {
    if (name === 'notifications') return statuses[(await checkNotifications()).status];
    const permission = systemPermissions[name];
    return permission ? statuses[await check(permission)] : 'granted';
  },
  async requestPermission(name) {
    if (name === 'notifications')
      return statuses[(await requestNotifications(['alert', 'sound'])).status];
    const permission = systemPermissions[name];
    return permission ? statuses[await request(permission)] : 'granted';
  },
  openSettings: () => openSettings('application'),
};
