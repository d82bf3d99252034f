import type { ChatSummary, Circle } from '@pov/contract';
import { orderBy, sumBy } from 'es-toolkit';
import { useApiQuery } from '../../api/queries';

export interface ListedCircle {
  circle: Circle;
  /** Undefined while chat is loading or unavailable, which must not hold up the list. */
  chat: ChatSummary | undefined;
}

function getLastActivityTime({ circle, chat }: ListedCircle): number {
  return Date.parse(chat?.lastMessage?.createdAt ?? circle.createdAt);
}

/** The user's circles, most recently active first, and their open invitations. */
export function useCircleList() {
  const circlesQuery = useApiQuery('listCircles', undefined);
  const chatsQuery = useApiQuery('listChats', undefined);
  const invitationsQuery = useApiQuery('listCircleInvitations', undefined);
  const listedCircles = (circlesQuery.data?.items ?? []).map((circle) => ({
    circle,
    chat: chatsQuery.data?.items.find(({ circleId }) => circleId === circle.id),
  }));

  return {
    query: circlesQuery,
    listedCircles: orderBy(listedCircles, [getLastActivityTime], ['desc']),
    invitations: invitationsQuery.data?.items ?? [],
    refetchAll: () =>
      Promise.all([circlesQuery.refetch(), chatsQuery.refetch(), invitationsQuery.refetch()]),
  };
}

/** Open invitations, and unread messages in circles that are not muted. */
export function useCircleBadgeCount(): number {
  const { listedCircles, invitations } = useCircleList();
  const unmutedCircles = listedCircles.filter(({ circle }) => !circle.isMuted);
  return invitations.length + sumBy(unmutedCircles, ({ chat }) => chat?.unreadCount ?? 0);
}
