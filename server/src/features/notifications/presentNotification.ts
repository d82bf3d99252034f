import { buildLinkPath, type Notification } from '@pov/contract';
import { askNotifications } from '../asks/notifications';
import { circleNotifications } from '../circles/notifications';
import { friendNotifications } from '../friends/notifications';
import { moderationNotifications } from '../moderation/notifications';
import { proNotifications } from '../pros/notifications';
import { voteNotifications } from '../votes/notifications';
import type { NotificationRow, NotificationTemplates } from './template';

const templates: NotificationTemplates = {
  ...askNotifications,
  ...voteNotifications,
  ...proNotifications,
  ...friendNotifications,
  ...circleNotifications,
  ...moderationNotifications,
};

export function presentNotification(row: NotificationRow): Notification {
  const { id, type, askId, actor, isRead, createdAt } = row;
  const template = templates[type];
  if (!template) throw new Error(`Notification type "${type}" has no template.`);
  const { title, body, link = askId && buildLinkPath('ask', askId) } = template(row);
  return { id, type, askId, actor, title, body: body.trim(), link, isRead, createdAt };
}
