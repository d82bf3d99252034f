import Bell from 'lucide-react-native/icons/bell';
import { useEffect } from 'react';
import { useApiMutation, useApiPages } from '../../api/queries';
import { useIsFocused } from '../../navigation/navigation';
import { Screen } from '../../navigation/Screen';
import { PagedList } from '../../ui/PagedList';
import { EmptyState } from '../../ui/states';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen() {
  const isFocused = useIsFocused();
  const query = useApiPages('listNotifications', {});
  const { mutate: markRead } = useApiMutation('markNotificationsRead', {
    invalidates: ['notifications'],
    meta: { showsOwnError: true },
  });
  const newestUnreadId = query.data?.pages[0]?.items.find(({ isRead }) => !isRead)?.id;

  useEffect(() => {
    if (isFocused && newestUnreadId) markRead({ newestId: newestUnreadId });
  }, [isFocused, newestUnreadId, markRead]);

  return (
    <Screen kind="tab" title="Notifications">
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon={Bell}
            title="Nothing yet"
            detail="Votes on your asks and the decisions you helped with will show up here."
          />
        }
        renderItem={({ item }) => <NotificationRow notification={item} />}
      />
    </Screen>
  );
}
