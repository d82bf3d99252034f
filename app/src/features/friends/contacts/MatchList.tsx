import { foldText, formatCount, limits, type Person } from '@pov/contract';
import { FlashList } from '@shopify/flash-list';
import { chunk, sortBy } from 'es-toolkit';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../../api/ApiContext';
import { useApiQuery } from '../../../api/queries';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { PersonRow } from '../../accounts/PersonRow';
import { RelationshipControls } from '../RelationshipControls';
import type { ContactMatch } from './matchAddressBook';

/** The matched people, friends last, kept current as requests are answered and people are blocked. */
function useMatchedPeople(matches: ContactMatch[]): Person[] {
  const api = useApi();
  const initialData = { items: matches.map(({ person }) => person) };
  const userIds = initialData.items.map(({ id }) => id);

  async function fetchPeople() {
    const batches = chunk(userIds, limits.contactHashesPerRequest);
    const lists = await Promise.all(
      batches.map((batch) => api.listMatchedPeople({ userIds: batch })),
    );
    return { items: lists.flatMap(({ items }) => items) };
  }

  const { data = initialData } = useApiQuery(
    'listMatchedPeople',
    { userIds },
    { queryFn: fetchPeople, initialData, staleTime: Infinity, gcTime: 0 },
  );
  // By the relationship at the time of the match, so that no row moves when it is tapped.
  const friendIds = new Set(
    initialData.items.filter(({ relationship }) => relationship === 'friend').map(({ id }) => id),
  );
  return sortBy(data.items, [
    ({ id }) => Number(friendIds.has(id)),
    ({ displayName }) => foldText(displayName),
    'username',
  ]);
}

interface MatchListProps {
  matches: ContactMatch[];
  /** Set if matching stopped before the end of the address book. */
  errorMessage: string | null;
}

export function MatchList({ matches, errorMessage }: MatchListProps) {
  const people = useMatchedPeople(matches);
  const contactNames = new Map(matches.map(({ person, contactName }) => [person.id, contactName]));

  function renderPerson({ item: person }: { item: Person }) {
    const contactName = contactNames.get(person.id);
    const hasOtherName = contactName && contactName !== person.displayName;
    return (
      <View style={styles.row}>
        <PersonRow person={person} detail={hasOtherName ? `Saved as ${contactName}` : undefined}>
          <RelationshipControls key={person.id} person={person} />
        </PersonRow>
      </View>
    );
  }

  return (
    <FlashList
      data={people}
      keyExtractor={({ id }) => id}
      renderItem={renderPerson}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="md">
          {errorMessage !== null && (
            <Notice
              icon={CircleAlert}
              color="danger"
              title="Some contacts weren't checked"
              detail={errorMessage}
            />
          )}
          <Text variant="heading">
            Found {formatCount(people.length, 'person', 'people')} you know
          </Text>
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  row: { paddingTop: spacing.md },
});
