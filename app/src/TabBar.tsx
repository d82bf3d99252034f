import { useAtomValue, useSetAtom } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApiQuery } from './api/queries';
import { useCircleBadgeCount } from './features/circles/useCircleList';
import { activeTabAtom, tabReselectionCountAtom, useNavigation } from './navigation/navigation';
import type { TabName } from './navigation/routes';
import { Badge } from './ui/Badge';
import { Icon, type IconSource } from './ui/Icon';
import { IconButton } from './ui/IconButton';
import { Row } from './ui/layout';
import { Text } from './ui/Text';
import { createStyles, radii, spacing } from './ui/theme';
import { useIsKeyboardOpen } from './ui/useIsKeyboardOpen';
import { Touchable } from './ui/Touchable';

interface TabButtonProps {
  name: TabName;
  title: string;
  icon: IconSource;
  unreadCount?: number;
}

function TabButton({ name, title, icon, unreadCount = 0 }: TabButtonProps) {
  const styles = useStyles();
  const { openScreen } = useNavigation();
  const setReselectionCount = useSetAtom(tabReselectionCountAtom);
  const isActive = useAtomValue(activeTabAtom) === name;
  const color = isActive ? 'accent' : 'muted';
  return (
    <Touchable
      label={unreadCount > 0 ? `${title}, ${unreadCount} unread` : title}
      role="tab"
      aria-selected={isActive}
      onPress={() => (isActive ? setReselectionCount((count) => count + 1) : openScreen({ name }))}
      style={styles.tab}
    >
      <Text variant="tiny" color={color}>
        {title}
      </Text>
      <View>
        <Icon source={icon} size={24} color={color} />
        <View style={styles.badge}>
          <Badge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}

export function TabBar() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { openScreen } = useNavigation();
  const unreadNotifications = useApiQuery('countUnreadNotifications', undefined).data;
  const circleBadgeCount = useCircleBadgeCount();
  const isKeyboardOpen = useIsKeyboardOpen();

  if (isKeyboardOpen) return <View style={{ height: insets.bottom }} />;
  return (
    <Row
      role="navigation"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      <Row fills role="tablist">
        <TabButton name="feed" title="Feed" icon={House} />
        <TabButton
          name="circles"
          title="Circles"
          icon={UsersRound}
          unreadCount={circleBadgeCount}
        />
      </Row>
      <IconButton
        icon={Plus}
        color="background"
        label="New ask"
        onPress={() => openScreen({ name: 'newAsk' })}
        style={styles.newAsk}
      />
      <Row fills role="tablist">
        <TabButton
          name="notifications"
          title="Alerts"
          icon={Bell}
          unreadCount={unreadNotifications?.count}
        />
        <TabButton name="profile" title="Profile" icon={CircleUserRound} />
      </Row>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  // Reversed, so that the title precedes the count as it does in the label.
  tab: { flex: 1, flexDirection: 'column-reverse', alignItems: 'center', gap: 2 },
  badge: { position: 'absolute', top: -5, left: 13, width: 40, alignItems: 'flex-start' },
  newAsk: {
    width: 56,
    marginHorizontal: spacing.sm,
    borderRadius: radii.photo,
    backgroundColor: colors.text,
  },
}));
