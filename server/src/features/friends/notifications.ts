import type { NotificationTemplates } from '../notifications/template';

export const friendNotifications: NotificationTemplates = {};
