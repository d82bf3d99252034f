import Heart from 'lucide-react-native/icons/heart';
import Images from 'lucide-react-native/icons/images';
import { useApiPages } from '../../api/queries';
import { useNavigation } from '../../navigation/navigation';
import { Screen } from '../../navigation/Screen';
import { PagedList } from '../../ui/PagedList';
import { EmptyState } from '../../ui/states';
import { AskRow } from './AskRow';

export function OwnAsksScreen() {
  const { openScreen } = useNavigation();
  const query = useApiPages('listOwnAsks', {});
  const action = { label: 'Post an ask', onPress: () => openScreen({ name: 'newAsk' }) };
  return (
    <Screen title="My asks">
      <PagedList
        query={query}
        empty={<EmptyState icon={Images} title="You haven't asked yet" action={action} />}
        renderItem={({ item }) => <AskRow listedAsk={item} />}
      />
    </Screen>
  );
}

export function VotedAsksScreen() {
  const { openScreen } = useNavigation();
  const query = useApiPages('listVotedAsks', {});
  const action = { label: 'Go to the feed', onPress: () => openScreen({ name: 'feed' }) };
  return (
    <Screen title="My votes">
      <PagedList
        query={query}
        empty={<EmptyState icon={Heart} title="You haven't voted yet" action={action} />}
        renderItem={({ item }) => <AskRow listedAsk={item} />}
      />
    </Screen>
  );
}
