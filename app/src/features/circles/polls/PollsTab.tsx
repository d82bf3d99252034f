import ChartBarBig from 'lucide-react-native/icons/chart-bar-big';
import { useApiPages } from '../../../api/queries';
import { useNavigation } from '../../../navigation/navigation';
import { Button } from '../../../ui/Button';
import { PagedList } from '../../../ui/PagedList';
import { EmptyState } from '../../../ui/states';
import { TabLayout } from '../TabLayout';
import { PollCard } from './PollCard';

export function PollsTab({ circleId }: { circleId: string }) {
  const { openScreen } = useNavigation();
  const query = useApiPages('listPolls', { circleId });
  return (
    <TabLayout
      footer={<Button label="New poll" onPress={() => openScreen({ name: 'newPoll', circleId })} />}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <PollCard key={item.id} poll={item} />}
        empty={
          <EmptyState
            icon={ChartBarBig}
            title="No polls yet"
            detail="Settle a colour, a date or a budget with one tap each."
          />
        }
      />
    </TabLayout>
  );
}
