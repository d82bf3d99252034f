import { buildLinkPath, formatCount, limits, voteLabels, type Choice } from '@pov/contract';
import { quoteQuestion, type NotificationTemplates } from '../notifications/template';

const answerPeriod = formatCount(limits.proRequestHours, 'hour');
const link = buildLinkPath('proRequests');

export const proNotifications: NotificationTemplates = {
  pro_request: (notification) => ({
    title: `${notification.actor?.displayName} asked for your verdict`,
    body: `${quoteQuestion(notification)} You have ${answerPeriod} to answer.`,
    link,
  }),
  pro_verdict: (notification) => ({
    title: `${notification.actor?.displayName}'s verdict: ${voteLabels[notification.data.verdict as Choice]}`,
    body: `${quoteQuestion(notification)} Read why.`,
  }),
  pro_refund: (notification) => {
    const { state, cost } = notification.data;
    const cause =
      state === 'expired'
        ? `Your Pro didn't answer within ${answerPeriod}.`
        : 'Your Pro request ended without a verdict.';
    return {
      title: `${formatCount(Number(cost), 'point')} refunded`,
      body: `${quoteQuestion(notification)} ${cause}`,
    };
  },
  pro_granted: () => ({
    title: "You're a Pro",
    body: 'Your votes earned it. People can now ask you for a verdict.',
    link,
  }),
  pro_revoked: () => ({
    title: 'Your Pro status has ended',
    body: 'Your profile shows how to earn it back.',
    link,
  }),
};
