import { formatCount, limits } from '@pov/contract';
import { keepPreviousData } from '@tanstack/react-query';
import BookUser from 'lucide-react-native/icons/book-user';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useApiPages } from '../../api/queries';
import { useNavigation } from '../../navigation/navigation';
import { Card, Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { PagedList } from '../../ui/PagedList';
import { EmptyState } from '../../ui/states';
import { TextField } from '../../ui/TextField';
import { useCurrentUser } from '../accounts/currentUser';
import { PersonRow } from '../accounts/PersonRow';

/** A shorter list fits on the screen, and needs no search field. */
const minSearchableCount = 6;

export function FriendList({ friendCount }: { friendCount: number }) {
  const { username, isTeen } = useCurrentUser();
  const { openScreen } = useNavigation();
  const [searchText, setSearchText] = useState('');
  const query = useApiPages(
    'listFriends',
    { q: searchText },
    { placeholderData: keepPreviousData },
  );
  const isSearching = searchText !== '';

  const header = (
    <Column gap="md">
      <Card>
        <ListRow
          icon={BookUser}
          label="Find friends from contacts"
          detail="See who's already here"
          onPress={() => openScreen({ name: 'contactMatching' })}
        />
      </Card>
      {(friendCount >= minSearchableCount || isSearching) && (
        <TextField
          hidesLabel
          label="Search friends"
          placeholder={`Search ${formatCount(friendCount, 'friend')}`}
          value={searchText}
          onChangeText={setSearchText}
          maxLength={limits.displayNameLength}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
        />
      )}
    </Column>
  );
  const empty = isSearching ? (
    <EmptyState
      icon={SearchX}
      title="No friend by that name"
      detail="To find someone new, add their username below."
    />
  ) : (
    <EmptyState
      icon={UsersRound}
      title="Ask your friends first"
      detail={
        isTeen
          ? "Add the people whose taste you trust. Adults can't find you, so you choose who to add."
          : `Add the people whose taste you trust, or tell them you're @${username}.`
      }
    />
  );

  return (
    <PagedList
      query={query}
      header={header}
      empty={empty}
      renderItem={({ item }) => <PersonRow person={item} />}
    />
  );
}
