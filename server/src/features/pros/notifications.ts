import type { NotificationTemplates } from '../notifications/template';

export const proNotifications: NotificationTemplates = {};
