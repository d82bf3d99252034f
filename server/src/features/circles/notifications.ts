import {
  adultStrangersWarning,
  buildLinkPath,
  describeModerationReason,
  type LinkName,
} from '@pov/contract';
import {
  quoteQuestion,
  type NotificationRow,
  type NotificationTemplates,
} from '../notifications/template';

function describeActivity(
  { circleId, circleName }: NotificationRow,
  body: string,
  linkName: LinkName = 'circle',
) {
  return {
    title: circleName ?? 'Your circle',
    body,
    link: circleId ? buildLinkPath(linkName, circleId) : buildLinkPath('circles'),
  };
}

function getActorName({ actor }: NotificationRow): string {
  return actor?.displayName ?? 'Someone';
}

export const circleNotifications: NotificationTemplates = {
  circle_invite: (row) => ({
    title: `${getActorName(row)} invited you to ${row.circleName ?? 'a circle'}`,
    body: row.data.hasAdultStrangers ? adultStrangersWarning : 'Join to chat and choose together.',
    link: buildLinkPath('circles'),
  }),
  circle_join: (row) => describeActivity(row, `${getActorName(row)} joined.`),
  circle_adult_strangers: (row) => describeActivity(row, adultStrangersWarning),
  circle_ownership: (row) => describeActivity(row, "You're now the owner of this circle."),
  circle_message: (row) => describeActivity(row, `${getActorName(row)} wrote in the chat.`),
  circle_poll: (row) =>
    describeActivity(row, `${getActorName(row)} started a poll.`, 'circlePolls'),
  circle_cart_item: (row) =>
    describeActivity(row, `${getActorName(row)} added to the cart.`, 'circleCart'),
  circle_cart_rejection: (row) =>
    describeActivity(
      row,
      `Your cart photo was removed. ${describeModerationReason(String(row.data.reasonCode))}`,
      'circleCart',
    ),
  circle_ask: (row) => ({
    title: `${getActorName(row)} asked ${row.circleName ?? 'your circle'}`,
    body: quoteQuestion(row),
  }),
};
