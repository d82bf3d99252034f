import type { Profile } from '@pov/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useNavigation } from '../../navigation/navigation';
import { Column } from '../../ui/layout';
import { PagedList } from '../../ui/PagedList';
import { EmptyState } from '../../ui/states';
import { useFriendSearch } from '../friends/useFriendSearch';

function NoFriendsState() {
  const { openScreen } = useNavigation();
  return (
    <EmptyState
      icon={UserRoundPlus}
      title="No friends to invite yet"
      detail="You can invite people once you're friends."
      action={{ label: 'Add friends', onPress: () => openScreen({ name: 'friends' }) }}
    />
  );
}

interface FriendPickerProps {
  header: ReactElement;
  renderFriend: (friend: Profile) => ReactElement;
}

/** The user's friends as a searchable list. */
export function FriendPicker({ header, renderFriend }: FriendPickerProps) {
  const { query, isSearching, searchField } = useFriendSearch();

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => renderFriend(item)}
      empty={
        isSearching ? (
          <EmptyState icon={SearchX} title="No friend by that name" />
        ) : (
          <NoFriendsState />
        )
      }
      header={
        <Column gap="md">
          {header}
          {searchField}
        </Column>
      }
    />
  );
}
