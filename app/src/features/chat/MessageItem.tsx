import type { ChatMessage } from '@pov/contract';
import { memo } from 'react';
import { View } from 'react-native';
import { useServerTime } from '../../api/useServerTime';
import { Avatar } from '../../ui/Avatar';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStyles, radii, spacing } from '../../ui/theme';
import { useCurrentUserId } from '../accounts/currentUser';
import { Bubble } from './Bubble';
import type { MessageRow } from './buildChatRows';
import { formatClockTime, formatDay } from './messageTimes';
import { reactionSymbols } from './reactions';
import { useShowMessageMenu } from './useShowMessageMenu';

const avatarSize = 28;

function DayLabel({ timestamp }: { timestamp: string }) {
  const styles = useStyles();
  const nowMs = useServerTime(60_000);
  return (
    <Text variant="label" color="muted" isCentered style={styles.divider}>
      {formatDay(timestamp, nowMs)}
    </Text>
  );
}

function UnreadDivider() {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.divider}>
      <View style={styles.rule} />
      <Text variant="label" color="accent">
        New messages
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

function Reaction({ kind, count, isMine }: ChatMessage['reactions'][number]) {
  const styles = useStyles();
  const { emoji, label } = reactionSymbols[kind];
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${count}`}
      style={[styles.reaction, isMine && styles.ownReaction]}
    >
      <Text variant="caption">
        {emoji} {count}
      </Text>
    </View>
  );
}

export const MessageItem = memo(function MessageItem(row: Omit<MessageRow, 'key'>) {
  const styles = useStyles();
  const { message, isGroupStart, isGroupEnd } = row;
  const showMessageMenu = useShowMessageMenu(message.circleId);
  const { author, reactions, createdAt } = message;
  const isOwn = useCurrentUserId() === author.id;
  const captionStyle = [styles.caption, isOwn ? styles.ownSide : styles.indented];

  return (
    <View style={styles.item}>
      {row.isDayStart && <DayLabel timestamp={createdAt} />}
      {row.isFirstUnread && <UnreadDivider />}
      {isGroupStart && (
        <Row gap="sm" style={[captionStyle, styles.groupStart]}>
          {!isOwn && (
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {author.displayName}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {formatClockTime(createdAt)}
          </Text>
        </Row>
      )}
      <Row gap="sm" style={[styles.line, isOwn && styles.ownSide]}>
        {!isOwn && (
          <View style={styles.avatar}>
            {isGroupEnd && <Avatar id={author.id} name={author.displayName} size={avatarSize} />}
          </View>
        )}
        <Bubble
          message={message}
          isOwn={isOwn}
          hasTail={isGroupEnd}
          onOpenMenu={() => showMessageMenu(message)}
        />
      </Row>
      {reactions.length > 0 && (
        <Row gap="xs" wraps style={captionStyle}>
          {reactions.map((reaction) => (
            <Reaction key={reaction.kind} {...reaction} />
          ))}
        </Row>
      )}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  item: { paddingTop: 3 },
  groupStart: { marginTop: spacing.sm },
  line: { alignItems: 'flex-end' },
  ownSide: { justifyContent: 'flex-end' },
  avatar: { width: avatarSize },
  caption: { paddingHorizontal: spacing.sm, paddingVertical: 3 },
  indented: { marginLeft: avatarSize + spacing.sm },
  name: { flexShrink: 1 },
  divider: { marginTop: spacing.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.softAccent },
  reaction: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  ownReaction: { borderColor: colors.accent },
}));
