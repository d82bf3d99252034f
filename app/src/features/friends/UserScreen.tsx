import { hasErrorCode, type Person } from '@pov/contract';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { StyleSheet } from 'react-native';
import { useApiPages, useApiQuery } from '../../api/queries';
import type { RouteParams } from '../../navigation/routes';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Avatar } from '../../ui/Avatar';
import { Column } from '../../ui/layout';
import { PagedList } from '../../ui/PagedList';
import { Pill } from '../../ui/Pill';
import { EmptyState, QueryPlaceholder } from '../../ui/states';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { ProMark } from '../accounts/PersonRow';
import { AskRow } from '../asks/AskRow';
import { ProfileActions } from './ProfileActions';
import { ProfileMenuButton } from './ProfileMenuButton';

const relationshipPills = {
  self: { icon: UserRound, text: 'This is you' },
  friend: { icon: Check, text: 'Friends' },
  incoming: { icon: UserRoundPlus, text: 'Wants to be friends' },
  outgoing: { icon: Clock, text: 'Request sent' },
};

function ProfileHeader({ person }: { person: Person }) {
  return (
    <Column gap="sm" style={styles.header}>
      <Avatar id={person.id} name={person.displayName} size={88} />
      <Column gap="sm" style={styles.names}>
        <Text variant="title" isCentered>
          {person.displayName}
        </Text>
        <Text color="muted" isCentered>
          @{person.username} · {person.city}
        </Text>
      </Column>
      {person.isPro && <ProMark />}
      {person.relationship !== 'none' && <Pill {...relationshipPills[person.relationship]} />}
    </Column>
  );
}

function PersonProfile({ person }: { person: Person }) {
  const asksQuery = useApiPages('listPersonAsks', { userId: person.id });
  return (
    <Screen
      title="Profile"
      actions={person.relationship !== 'self' && <ProfileMenuButton person={person} />}
      footer={person.relationship !== 'friend' && <ProfileActions person={person} />}
    >
      <PagedList
        query={asksQuery}
        header={<ProfileHeader person={person} />}
        empty={
          <Text color="muted" isCentered>
            No open asks to show.
          </Text>
        }
        renderItem={({ item }) => <AskRow listedAsk={item} />}
      />
    </Screen>
  );
}

export function UserScreen({ username }: RouteParams['user']) {
  const query = useApiQuery('getPerson', { username });
  // A link can hold a username that is not valid.
  const isUnavailable = hasErrorCode(query.error, 'not_found', 'invalid_input');
  if (query.data && !isUnavailable) return <PersonProfile person={query.data} />;
  return (
    <Screen title="Profile">
      <ScrollBody>
        {isUnavailable ? (
          <EmptyState icon={UserRoundX} title="This profile isn't available" />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingBottom: spacing.lg },
  names: { alignSelf: 'stretch' },
});
