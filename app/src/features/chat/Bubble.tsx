import { Text } from '../../ui/Text';
import { createStyles, radii, spacing } from '../../ui/theme';
import { TouchableRow } from '../../ui/Touchable';
import type { MessageDraft } from './chatState';
import { Quote } from './Quote';

interface BubbleProps {
  message: MessageDraft & { circleId: string };
  isOwn: boolean;
  /** Squares the bottom corner on the author's side. */
  hasTail: boolean;
  onOpenMenu: () => void;
}

export function Bubble({ message, isOwn, hasTail, onOpenMenu }: BubbleProps) {
  const styles = useStyles();
  const tailStyle = isOwn ? styles.ownTail : styles.otherTail;
  return (
    <TouchableRow
      accessibilityHint="Opens this message's options"
      onPress={onOpenMenu}
      onLongPress={onOpenMenu}
      style={[styles.bubble, isOwn && styles.ownBubble, hasTail && tailStyle]}
    >
      {message.replyToId !== null && (
        <Quote circleId={message.circleId} messageId={message.replyToId} />
      )}
      <Text>{message.body}</Text>
    </TouchableRow>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: '82%',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  ownBubble: { backgroundColor: colors.softAccent },
  ownTail: { borderBottomRightRadius: 6 },
  otherTail: { borderBottomLeftRadius: 6 },
}));
