import type { NotificationTemplates } from '../notifications/template';

export const circleNotifications: NotificationTemplates = {};
