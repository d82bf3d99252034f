import type { ChatMessage } from '@pov/contract';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useApiMutation } from '../../api/queries';
import { useIsFocused } from '../../navigation/navigation';
import { useCurrentUserId } from '../accounts/currentUser';
import { useChatSummary } from './useChatSummary';

const subscribeToForeground = (onChange: () => void) => focusManager.subscribe(onChange);

/**
 * Marks the newest message as read while the room is on screen and `isCurrent`. Returns the id of
 * the oldest loaded message that was unread when the room was opened.
 */
export function useReadState(
  circleId: string,
  messages: ChatMessage[],
  isCurrent: boolean,
): string | undefined {
  const userId = useCurrentUserId();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToForeground, () =>
    focusManager.isFocused(),
  );
  const summary = useChatSummary(circleId);
  const [initialSummary, setInitialSummary] = useState(summary);
  if (!initialSummary && summary) setInitialSummary(summary);

  const { mutate: markRead } = useApiMutation('markChatRead', { meta: { showsOwnError: true } });
  const [newest] = messages;
  const isRead = !newest || !summary || newest.position <= summary.lastReadPosition;
  const messageId = isFocused && isInForeground && isCurrent && !isRead ? newest.id : null;
  useEffect(() => {
    if (messageId) markRead({ circleId, messageId });
  }, [circleId, messageId, markRead]);

  if (!initialSummary?.unreadCount) return undefined;
  return messages
    .filter(
      ({ position, author }) => position > initialSummary.lastReadPosition && author.id !== userId,
    )
    .at(-1)?.id;
}
