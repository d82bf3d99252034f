import { NotificationsScreen } from './NotificationsScreen';

export const notificationScreens = { notifications: NotificationsScreen };
