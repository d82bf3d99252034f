import { formatCount } from '@pov/contract';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useServerTime } from '../../api/useServerTime';
import { useNavigation } from '../../navigation/navigation';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Card, Column, layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TouchableRow } from '../../ui/Touchable';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useCurrentUserId } from '../accounts/currentUser';
import { formatLastActivity } from '../chat/messageTimes';
import type { ListedCircle } from './useCircleList';

function describeCircle({ circle, chat }: ListedCircle, userId: string | undefined): string {
  if (!chat?.lastMessage) return formatCount(circle.memberCount, 'member');
  const { author, preview } = chat.lastMessage;
  return `${author.id === userId ? 'You' : author.displayName}: ${preview}`;
}

export function CircleRow({ circle, chat }: ListedCircle) {
  const { openScreen } = useNavigation();
  const hasLargeText = useHasLargeText();
  const nowMs = useServerTime(60_000);
  const detail = describeCircle({ circle, chat }, useCurrentUserId());
  const unreadCount = chat?.unreadCount ?? 0;

  return (
    <TouchableRow onPress={() => openScreen({ name: 'circle', circleId: circle.id })}>
      <Card gap="md" style={layoutStyles.row}>
        {!hasLargeText && <Avatar id={circle.id} name={circle.name} size={52} />}
        <Column fills gap="xs">
          <Row gap="sm">
            <Text variant="strong" numberOfLines={1} style={layoutStyles.fill}>
              {circle.name}
            </Text>
            {chat?.lastMessage && !hasLargeText && (
              <Text variant="caption" color={unreadCount > 0 ? 'accent' : 'muted'}>
                {formatLastActivity(chat.lastMessage.createdAt, nowMs)}
              </Text>
            )}
          </Row>
          <Row gap="sm">
            <Text
              variant="caption"
              color={unreadCount > 0 ? 'text' : 'muted'}
              numberOfLines={1}
              style={layoutStyles.fill}
            >
              {detail}
            </Text>
            {circle.isMuted && (
              <Column role="img" aria-label="Muted">
                <Icon source={BellOff} size={16} color="muted" />
              </Column>
            )}
            {unreadCount > 0 && (
              <Column role="img" aria-label={`${unreadCount} unread`}>
                <Badge count={unreadCount} />
              </Column>
            )}
          </Row>
        </Column>
      </Card>
    </TouchableRow>
  );
}
