import type { Notification } from '@pov/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Bell from 'lucide-react-native/icons/bell';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Undo from 'lucide-react-native/icons/undo-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';
import { useServerTime } from '../../api/useServerTime';
import { Avatar } from '../../ui/Avatar';
import { formatTimeAgo } from '../../ui/durations';
import type { IconSource } from '../../ui/Icon';
import { IconAvatar } from '../../ui/IconAvatar';
import { Card, Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStyles, radii, spacing } from '../../ui/theme';
import { TouchableRow } from '../../ui/Touchable';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useOpenSubject } from './useOpenSubject';

/** By type, for notifications that have no actor. */
const icons: Record<string, IconSource> = {
  milestone: TrendingUp,
  ask_closed: Hourglass,
  ask_removed: ShieldX,
  circle_cart_rejection: ShieldX,
  circle_ownership: UsersRound,
  pro_refund: Undo,
  pro_granted: BadgeCheck,
  pro_revoked: BadgeX,
};

interface NotificationRowProps {
  notification: Notification;
  isNew: boolean;
}

export function NotificationRow({ notification, isNew }: NotificationRowProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const openSubject = useOpenSubject();
  const { type, actor, title, body, createdAt } = notification;
  const timeAgo = formatTimeAgo(useServerTime(60_000) - Date.parse(createdAt));
  const avatar = actor ? (
    <Avatar id={actor.id} name={actor.displayName} />
  ) : (
    <IconAvatar icon={icons[type] ?? Bell} />
  );

  return (
    <TouchableRow onPress={() => openSubject(notification)}>
      <Card gap="md" style={styles.card}>
        {!hasLargeText && avatar}
        <Column fills style={styles.text}>
          <Text variant="strong">{title}</Text>
          {body !== '' && <Text style={styles.body}>{body}</Text>}
          <Text variant="caption" color={isNew ? 'accent' : 'muted'}>
            {isNew ? `New · ${timeAgo}` : timeAgo}
          </Text>
        </Column>
        <View style={[styles.mark, isNew && styles.newMark]} />
      </Card>
    </TouchableRow>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { gap: 2 },
  body: { fontSize: 15, lineHeight: 20 },
  mark: { width: 10, height: 10, margin: spacing.xs, marginLeft: 0, borderRadius: radii.pill },
  newMark: { backgroundColor: colors.accent },
}));
