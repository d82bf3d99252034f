import type { RequestDirection } from '@pov/contract';
import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import { useApiPages } from '../../api/queries';
import { PagedList } from '../../ui/PagedList';
import { EmptyState, type EmptyStateProps } from '../../ui/states';
import { PersonRow } from '../accounts/PersonRow';
import { RelationshipControls } from './RelationshipControls';

const emptyStates: Record<RequestDirection, EmptyStateProps> = {
  incoming: {
    icon: Inbox,
    title: 'No requests to answer',
    detail: "When someone adds you, you choose here. If you decline, we don't tell them.",
  },
  outgoing: {
    icon: Send,
    title: 'No requests waiting',
    detail: 'People you add stay here until they answer.',
  },
};

export function RequestList({ direction }: { direction: RequestDirection }) {
  const query = useApiPages('listFriendRequests', { direction });
  return (
    <PagedList
      query={query}
      empty={<EmptyState {...emptyStates[direction]} />}
      renderItem={({ item }) => (
        <PersonRow person={item}>
          {/* The key keeps a recycled row from inheriting another person's busy state. */}
          <RelationshipControls key={item.id} person={item} />
        </PersonRow>
      )}
    />
  );
}
