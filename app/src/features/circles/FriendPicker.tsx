import { limits, type Profile } from '@pov/contract';
import { keepPreviousData } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { useApiPages } from '../../api/queries';
import { useNavigation } from '../../navigation/navigation';
import { Column } from '../../ui/layout';
import { PagedList } from '../../ui/PagedList';
import { EmptyState } from '../../ui/states';
import { TextField } from '../../ui/TextField';

/** A shorter list fits on the screen and needs no search field. */
const minSearchableCount = 9;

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
  const [searchText, setSearchText] = useState('');
  const query = useApiPages(
    'listFriends',
    { q: searchText },
    { placeholderData: keepPreviousData },
  );
  const isSearching = searchText !== '' || query.isPlaceholderData;
  const isLongList = (query.data?.pages[0]?.items.length ?? 0) >= minSearchableCount;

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
          {(isSearching || isLongList) && (
            <TextField
              hidesLabel
              label="Search friends"
              placeholder="Search friends"
              autoCorrect={false}
              maxLength={limits.displayNameLength}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </Column>
      }
    />
  );
}
