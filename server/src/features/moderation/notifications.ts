import type { NotificationTemplates } from '../notifications/template';

export const moderationNotifications: NotificationTemplates = {};
