import {
  decisionLabels,
  describeModerationReason,
  describeVoteOutcome,
  type Choice,
} from '@pov/contract';
import { quoteQuestion, type NotificationTemplates } from '../notifications/template';

export const askNotifications: NotificationTemplates = {
  decision: (notification) => {
    const { decision, isMatch } = notification.data as { decision: Choice; isMatch: boolean };
    return {
      title: `${notification.actor?.displayName} chose ${decisionLabels[decision]}`,
      body: `${quoteQuestion(notification)} ${describeVoteOutcome(isMatch)}`,
    };
  },
  ask_closed: (notification) => ({
    title: 'Voting has closed',
    body: `${quoteQuestion(notification)} See the result and tell your voters what you chose.`,
  }),
  ask_removed: (notification) => ({
    title: 'Your ask was removed',
    body: `${quoteQuestion(notification)} ${describeModerationReason(String(notification.data.reasonCode))}`,
  }),
};
