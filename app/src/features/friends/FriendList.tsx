import BookUser from 'lucide-react-native/icons/book-user';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useNavigation } from '../../navigation/navigation';
import { Card, Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { PagedList } from '../../ui/PagedList';
import { EmptyState } from '../../ui/states';
import { useCurrentUser } from '../accounts/currentUser';
import { PersonRow } from '../accounts/PersonRow';
import { useFriendSearch } from './useFriendSearch';

export function FriendList() {
  const { username, isTeen } = useCurrentUser();
  const { openScreen } = useNavigation();
  const { query, isSearching, searchField } = useFriendSearch();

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
      {searchField}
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
