import {
  buildLinkPath,
  describeModerationReason,
  reportTargetNouns,
  type ReportTargetType,
} from '@pov/contract';
import type { NotificationTemplates } from '../notifications/template';

/** These have no subject to open. Without a link, a tap would report the subject as gone. */
const link = buildLinkPath('notifications');

function describeOutcome(targetType: ReportTargetType, isUpheld: boolean): string {
  const target = `The ${reportTargetNouns[targetType]} you reported`;
  if (!isUpheld) return `${target} doesn't break our rules. Thank you for telling us.`;
  const consequence = targetType === 'user' ? 'we took action' : 'we removed it';
  return `${target} broke our rules, and ${consequence}. Thank you.`;
}

export const moderationNotifications: NotificationTemplates = {
  report_decided: ({ data }) => ({
    title: 'We reviewed your report',
    body: describeOutcome(data.targetType as ReportTargetType, Boolean(data.isUpheld)),
    link,
  }),
  report_upheld: ({ data }) => ({
    title:
      data.targetType === 'user'
        ? 'A warning about your account'
        : `Your ${reportTargetNouns[data.targetType as ReportTargetType]} was removed`,
    body: describeModerationReason(String(data.reasonCode)),
    link,
  }),
  account_restored: () => ({
    title: 'Your account is back',
    body: 'Your suspension has ended. You can ask and vote again.',
    link,
  }),
};
