import type { Ask } from '@pov/contract';
import Camera from 'lucide-react-native/icons/camera';
import { useApiPages } from '../../api/queries';
import { useNavigation } from '../../navigation/navigation';
import { Button } from '../../ui/Button';
import { PagedList } from '../../ui/PagedList';
import { EmptyState } from '../../ui/states';
import { useCurrentUserId } from '../accounts/currentUser';
import { AskRow } from '../asks/AskRow';
import { FeedCard } from '../feed/FeedCard';
import { TabLayout } from './TabLayout';

export function AsksTab({ circleId }: { circleId: string }) {
  const { openScreen } = useNavigation();
  const query = useApiPages('listCircleAsks', { circleId });
  const userId = useCurrentUserId();
  const isVotable = (ask: Ask) => ask.state === 'live' && ask.ownerId !== userId;

  return (
    <TabLayout
      footer={
        <Button label="Ask this circle" onPress={() => openScreen({ name: 'newAsk', circleId })} />
      }
    >
      <PagedList
        query={query}
        getItemType={(ask) => (isVotable(ask) ? ask.kind : 'row')}
        renderItem={({ item }) =>
          isVotable(item) ? <FeedCard listedAsk={item} /> : <AskRow listedAsk={item} />
        }
        empty={
          <EmptyState
            icon={Camera}
            title="No asks yet — be the first."
            detail="Only this circle's members see an ask that you post here."
          />
        }
      />
    </TabLayout>
  );
}
