import { formatCount, limits, type ProRequest, type ProRequestListName } from '@pov/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useApiPages } from '../../api/queries';
import { useNavigation } from '../../navigation/navigation';
import { Screen } from '../../navigation/Screen';
import { TopTabs } from '../../navigation/TopTabs';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { layoutStyles, Row } from '../../ui/layout';
import { PagedList } from '../../ui/PagedList';
import { EmptyState, type EmptyStateProps } from '../../ui/states';
import { Text } from '../../ui/Text';
import { TouchableRow } from '../../ui/Touchable';
import { useCurrentUser } from '../accounts/currentUser';
import { ServerPhoto } from '../photos/ServerPhoto';
import { ProRequestCard } from './ProRequestCard';

const tabs: { key: ProRequestListName; title: string }[] = [
  { key: 'inbox', title: 'Inbox' },
  { key: 'answered', title: 'Answered' },
  { key: 'sent', title: 'Sent' },
];

const emptyStates: Record<ProRequestListName, EmptyStateProps> = {
  inbox: {
    icon: Inbox,
    title: 'No requests waiting',
    detail: "We'll tell you when someone asks for your verdict.",
  },
  answered: {
    icon: BadgeCheck,
    title: 'No verdicts yet',
    detail: 'The requests you answer stay here.',
  },
  sent: {
    icon: BadgeCheck,
    title: "You haven't asked a Pro yet",
    detail: `Open one of your asks to get a Pro's verdict for ${formatCount(limits.proCost, 'point')}.`,
  },
};

function AskLink({ request: { askId, question, photoUrl } }: { request: ProRequest }) {
  const { openScreen } = useNavigation();
  if (question === null) return <Text color="muted">This ask is gone.</Text>;
  return (
    <TouchableRow onPress={() => openScreen({ name: 'ask', askId })}>
      <Row gap="md">
        {photoUrl !== null && <ServerPhoto photoUrl={photoUrl} style={styles.thumbnail} />}
        <Text variant="strong" numberOfLines={3} style={layoutStyles.fill}>
          {question}
        </Text>
        <Icon source={ChevronRight} size={18} color="muted" />
      </Row>
    </TouchableRow>
  );
}

function RequestList({ list }: { list: ProRequestListName }) {
  const { openScreen } = useNavigation();
  const query = useApiPages('listProRequests', { list });
  const ownAsksAction = { label: 'My asks', onPress: () => openScreen({ name: 'ownAsks' }) };
  return (
    <PagedList
      query={query}
      empty={
        <EmptyState {...emptyStates[list]} action={list === 'sent' ? ownAsksAction : undefined} />
      }
      renderItem={({ item }) => (
        <ProRequestCard request={item}>
          <AskLink request={item} />
          {list === 'inbox' && (
            <Button
              label="Answer"
              onPress={() => openScreen({ name: 'proAnswer', askId: item.askId })}
            />
          )}
        </ProRequestCard>
      )}
    />
  );
}

export function ProRequestsScreen() {
  const { isPro } = useCurrentUser();
  const [activeList, setActiveList] = useState<ProRequestListName>('inbox');
  return (
    <Screen title="Pro requests">
      {isPro ? (
        <TopTabs
          tabs={tabs}
          activeKey={activeList}
          onChange={setActiveList}
          renderTab={(list) => <RequestList list={list} />}
        />
      ) : (
        <RequestList list="sent" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 60, height: 80 } });
