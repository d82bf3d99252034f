import { formatNumber, type User } from '@pov/contract';
import Heart from 'lucide-react-native/icons/heart';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useNavigation } from '../../navigation/navigation';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Avatar } from '../../ui/Avatar';
import { IconButton } from '../../ui/IconButton';
import { Card, Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useCurrentUser } from './currentUser';

function formatAccuracy({ correctCalls, decidedCalls }: User): string {
  return decidedCalls === 0 ? '–' : `${Math.floor((100 * correctCalls) / decidedCalls)}%`;
}

function Statistic({ label, value }: { label: string; value: string }) {
  return (
    <Card fills accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="title" isCentered numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="muted" isCentered maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Card>
  );
}

export function ProfileScreen() {
  const user = useCurrentUser();
  const { openScreen } = useNavigation();
  return (
    <Screen
      kind="tab"
      title="Profile"
      actions={
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => openScreen({ name: 'settings' })}
        />
      }
    >
      <ScrollBody>
        <Row gap="md">
          <Avatar id={user.id} name={user.displayName} size={64} />
          <Column fills>
            <Text variant="heading">{user.displayName}</Text>
            <Text variant="caption" color="muted">
              @{user.username} · {user.city}
            </Text>
          </Column>
        </Row>
        <Row gap="sm">
          <Statistic label="Points" value={formatNumber(user.points)} />
          <Statistic label="Votes" value={formatNumber(user.votesCast)} />
          <Statistic label="Accuracy" value={formatAccuracy(user)} />
        </Row>
        <Card>
          <ListRow icon={Images} label="My asks" onPress={() => openScreen({ name: 'ownAsks' })} />
          <ListRow
            icon={Heart}
            label="My votes"
            onPress={() => openScreen({ name: 'votedAsks' })}
          />
          <ListRow
            icon={UsersRound}
            label="Friends"
            onPress={() => openScreen({ name: 'friends' })}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
