import { getApps } from '@react-native-firebase/app';
import {
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  onNotificationOpenedApp,
  onTokenRefresh,
  type RemoteMessage,
} from '@react-native-firebase/messaging';
import { noop } from 'es-toolkit';
import type { PushReceiver } from '../src/device/push';

/** A build without a Firebase project's configuration file has no Firebase app. */
function hasFirebaseApp(): boolean {
  return getApps().length > 0;
}

/** FCM data values are strings, so a null arrives as an empty string or not at all. */
function readDataField(message: RemoteMessage | null, name: string): string | null {
  const value = message?.data?.[name];
  return typeof value === 'string' && value !== '' ? value : null;
}

/** iOS reports each tap as an event, and again to the next `getInitialNotification` call. */
const reportedMessageIds = new Set<string | undefined>();

export const push: PushReceiver = {
  getToken: async () => (hasFirebaseApp() ? getToken(getMessaging()) : null),
  async deleteToken() {
    if (hasFirebaseApp()) await deleteToken(getMessaging());
  },
  addTokenListener: (listener) =>
    hasFirebaseApp() ? onTokenRefresh(getMessaging(), listener) : noop,
  addOpenListener(listener) {
    if (!hasFirebaseApp()) return noop;
    function reportMessage(message: RemoteMessage | null): void {
      const type = readDataField(message, 'type');
      if (type === null || reportedMessageIds.has(message?.messageId)) return;
      reportedMessageIds.add(message?.messageId);
      listener({
        type,
        askId: readDataField(message, 'askId'),
        notificationId: readDataField(message, 'notificationId'),
      });
    }
    void getInitialNotification(getMessaging()).then(reportMessage);
    return onNotificationOpenedApp(getMessaging(), reportMessage);
  },
};
