import { buildLinkPath } from '@pov/contract';
import { quoteQuestion, type NotificationTemplates } from '../notifications/template';

export const friendNotifications: NotificationTemplates = {
  friend_request: ({ actor }) => ({
    title: `${actor?.displayName} wants to be friends`,
    body: `Accept if you know @${actor?.username}.`,
    link: buildLinkPath('user', actor?.username),
  }),
  friend_accepted: ({ actor }) => ({
    title: `${actor?.displayName} accepted your request`,
    body: 'Now you can ask each other first.',
    link: buildLinkPath('user', actor?.username),
  }),
  friend_ask: (notification) => ({
    title: `${notification.actor?.displayName} is asking friends first`,
    body: `${quoteQuestion(notification)} Tell them what you think.`,
  }),
};
