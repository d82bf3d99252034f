import type { Notification } from '@pov/contract';
import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { useApiMutation } from '../../api/queries';
import { activeTabAtom, useIsFocused } from '../../navigation/navigation';

/**
 * Marks notifications as read while their screen shows. Returns the ids marked during this visit,
 * which lasts until the user opens another tab.
 */
export function useMarkAsRead(notifications: Notification[]): string[] {
  const isFocused = useIsFocused();
  const isVisiting = useAtomValue(activeTabAtom) === 'notifications';
  const [markedIds, setMarkedIds] = useState<string[]>([]);
  if (!isVisiting && markedIds.length > 0) setMarkedIds([]);

  const { mutate: markRead } = useApiMutation('markNotificationsRead', {
    invalidates: ['notifications'],
    meta: { showsOwnError: true },
    onSuccess: (response) => setMarkedIds((ids) => [...ids, ...response.markedIds]),
  });
  const newestUnreadId = notifications.find(({ isRead }) => !isRead)?.id;
  useEffect(() => {
    if (isFocused && newestUnreadId) markRead({ newestId: newestUnreadId });
  }, [isFocused, newestUnreadId, markRead]);

  return markedIds;
}
