import Camera from 'lucide-react-native/icons/camera';
import { useApiPages } from '../../api/queries';
import { useNavigation } from '../../navigation/navigation';
import { Button } from '../../ui/Button';
import { PagedList } from '../../ui/PagedList';
import { EmptyState } from '../../ui/states';
import { AskRow } from '../asks/AskRow';
import { TabLayout } from './TabLayout';

export function AsksTab({ circleId }: { circleId: string }) {
  const { openScreen } = useNavigation();
  const query = useApiPages('listCircleAsks', { circleId });
  return (
    <TabLayout
      footer={
        <Button label="Ask this circle" onPress={() => openScreen({ name: 'newAsk', circleId })} />
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <AskRow listedAsk={item} />}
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
