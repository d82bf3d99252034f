import { NotificationsScreen } from './NotificationsScreen';
import { QuietHoursScreen } from './QuietHoursScreen';

export const notificationScreens = {
  notifications: NotificationsScreen,
  quietHours: QuietHoursScreen,
};
