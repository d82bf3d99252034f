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
      const { type, askId } = message?.data ?? {};
      if (typeof type === 'string')
        listener({ type, askId: typeof askId === 'string' && askId ? askId : null });
    }
    void getInitialNotification(getMessaging()).then(reportMessage);
    return onNotificationOpenedApp(getMessaging(), reportMessage);
  },
};
