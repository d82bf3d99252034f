import { formatCount } from '@pov/contract';
import { quoteQuestion, type NotificationTemplates } from '../notifications/template';

export const voteNotifications: NotificationTemplates = {
  milestone: (notification) => {
    const voteCount = Number(notification.data.voteCount);
    return {
      title: voteCount === 1 ? 'Your first vote is in' : `${formatCount(voteCount, 'vote')} so far`,
      body: `${quoteQuestion(notification)} See how it's going.`,
    };
  },
};
