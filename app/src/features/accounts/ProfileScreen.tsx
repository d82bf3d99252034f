import { formatCount } from '@pov/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Heart from 'lucide-react-native/icons/heart';
import Images from 'lucide-react-native/icons/images';
import Moon from 'lucide-react-native/icons/moon';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useApiQuery } from '../../api/queries';
import { useIsFocused, useNavigation } from '../../navigation/navigation';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Avatar } from '../../ui/Avatar';
import { IconButton } from '../../ui/IconButton';
import { Card, Column, layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { ProProgress } from '../pros/ProProgress';
import { useCurrentUser } from './currentUser';
import { ProMark } from './PersonRow';
import { ProfileStatistics } from './ProfileStatistics';
import { RouteRow } from './RouteRow';

export function ProfileScreen() {
  const user = useCurrentUser();
  const { openScreen } = useNavigation();
  const hasLargeText = useHasLargeText();
  const isFocused = useIsFocused();
  // A vote's response carries only the balance, so each visit refetches the other figures.
  useApiQuery('getMe', undefined, { enabled: isFocused });
  const standing = useApiQuery('getProStanding', undefined, { enabled: isFocused }).data;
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
          {!hasLargeText && <Avatar id={user.id} name={user.displayName} size={64} />}
          <Column fills>
            <Row wraps gap="xs">
              <Text variant="heading" style={layoutStyles.shrink}>
                {user.displayName}
              </Text>
              {user.isPro && <ProMark />}
            </Row>
            <Text variant="caption" color="muted">
              @{user.username} · {user.city}
            </Text>
          </Column>
        </Row>
        <ProfileStatistics user={user} />
        <ProProgress user={user} hasUpheldReport={standing?.hasUpheldReport ?? false} />
        <Card>
          <RouteRow icon={Images} label="My asks" route={{ name: 'ownAsks' }} />
          <RouteRow icon={Heart} label="My votes" route={{ name: 'votedAsks' }} />
          <RouteRow icon={Sparkles} label="Points history" route={{ name: 'pointHistory' }} />
          <RouteRow icon={UsersRound} label="Friends" route={{ name: 'friends' }} />
          <RouteRow
            icon={BadgeCheck}
            label="Pro requests"
            detail={
              standing?.openRequestCount
                ? `${formatCount(standing.openRequestCount, 'request')} waiting for you`
                : undefined
            }
            route={{ name: 'proRequests' }}
          />
          <RouteRow icon={Moon} label="Quiet hours" route={{ name: 'quietHours' }} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
