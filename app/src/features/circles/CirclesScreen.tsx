import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useNavigation } from '../../navigation/navigation';
import { Screen } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { EmptyState, QueryPlaceholder } from '../../ui/states';
import { spacing } from '../../ui/theme';
import { CircleRow } from './CircleRow';
import { InvitationCard } from './InvitationCard';
import { useCircleList } from './useCircleList';

export function CirclesScreen() {
  const { openScreen } = useNavigation();
  const { query, listedCircles, invitations, refetchAll } = useCircleList();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList(): void {
    setIsRefreshing(true);
    void refetchAll().finally(() => setIsRefreshing(false));
  }

  function renderEmptyState() {
    if (!query.data) return <QueryPlaceholder query={query} />;
    if (invitations.length > 0) return null;
    return (
      <EmptyState
        icon={UsersRound}
        title="No circles yet"
        detail="A circle is a private group of friends with its own chat, polls and shared cart."
      />
    );
  }

  const invitationCards = invitations.map((invitation) => (
    <InvitationCard key={invitation.circleId} invitation={invitation} />
  ));

  return (
    <Screen
      kind="tab"
      title="Circles"
      footer={
        <Button label="New circle" icon={Plus} onPress={() => openScreen({ name: 'newCircle' })} />
      }
    >
      <FlatList
        data={listedCircles}
        keyExtractor={({ circle }) => circle.id}
        renderItem={({ item }) => <CircleRow {...item} />}
        ListHeaderComponent={
          invitations.length > 0 ? <Column gap="md">{invitationCards}</Column> : null
        }
        ListEmptyComponent={renderEmptyState()}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
});
