import { listPageItems } from '../../api/pages';
import { useApiPages } from '../../api/queries';
import { useChatSummary } from '../chat/useChatSummary';

/** Unread messages, and open polls in which the user has not voted. */
export function useWaitingCounts(circleId: string) {
  const polls = listPageItems(useApiPages('listPolls', { circleId }).data);
  return {
    chat: useChatSummary(circleId)?.unreadCount ?? 0,
    polls: polls.filter((poll) => !poll.isClosed && poll.myOptionIndex === null).length,
  };
}
