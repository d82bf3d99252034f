import { useApiPages } from '../../api/queries';
import { useChatSummary } from '../chat/useReadState';

/** Unread messages, and open polls in which the user has not voted. */
export function useWaitingCounts(circleId: string) {
  const pollPages = useApiPages('listPolls', { circleId }).data?.pages ?? [];
  const polls = pollPages.flatMap((page) => page.items);
  return {
    chat: useChatSummary(circleId)?.unreadCount ?? 0,
    polls: polls.filter((poll) => !poll.isClosed && poll.myOptionIndex === null).length,
  };
}
