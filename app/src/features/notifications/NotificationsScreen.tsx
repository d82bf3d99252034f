import Bell from 'lucide-react-native/icons/bell';
import { useApiPages } from '../../api/queries';
import { Screen } from '../../navigation/Screen';
import { PagedList } from '../../ui/PagedList';
import { EmptyState } from '../../ui/states';
import { NotificationRow } from './NotificationRow';
import { useMarkAsRead } from './useMarkAsRead';

export function NotificationsScreen() {
  const query = useApiPages('listNotifications', {});
  const markedIds = useMarkAsRead(query.data?.pages[0]?.items ?? []);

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
        renderItem={({ item }) => (
          <NotificationRow
            notification={item}
            isNew={!item.isRead || markedIds.includes(item.id)}
          />
        )}
      />
    </Screen>
  );
}
