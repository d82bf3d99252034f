import { reactionKinds, type ChatMessage, type ReactionKind } from '@pov/contract';
import { useQueryClient } from '@tanstack/react-query';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useApiMutation } from '../../api/queries';
import { useShowConfirmation, useShowMenu, type MenuAction } from '../../ui/dialogs';
import { Row } from '../../ui/layout';
import { useSheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { createStyles, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useCurrentUserId } from '../accounts/currentUser';
import { useSafetyActions } from '../moderation/useSafetyActions';
import { evictMessage, storeChangedMessage } from './messageCache';
import { reactionSymbols } from './reactions';
import { useUpdateMessageDraft } from './useMessageDraft';

interface MenuHeaderProps {
  message: ChatMessage;
  /** Null clears the user's reaction. */
  onReact: (kind: ReactionKind | null) => void;
}

function MenuHeader({ message, onReact }: MenuHeaderProps) {
  const styles = useStyles();
  const ownKind = message.reactions.find(({ isMine }) => isMine)?.kind;
  return (
    <>
      <Text selectable color="muted" numberOfLines={6}>
        {message.body}
      </Text>
      <Row gap="sm">
        {reactionKinds.map((kind) => (
          <Touchable
            key={kind}
            role="checkbox"
            label={reactionSymbols[kind].label}
            aria-checked={kind === ownKind}
            onPress={() => onReact(kind === ownKind ? null : kind)}
            style={[styles.reaction, kind === ownKind && styles.ownReaction]}
          >
            <Text variant="title" isCentered allowFontScaling={false}>
              {reactionSymbols[kind].emoji}
            </Text>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

export function useShowMessageMenu(circleId: string): (message: ChatMessage) => void {
  const userId = useCurrentUserId();
  const queryClient = useQueryClient();
  const showMenu = useShowMenu();
  const { closeSheet } = useSheet();
  const showConfirmation = useShowConfirmation();
  const buildSafetyActions = useSafetyActions();
  const updateDraft = useUpdateMessageDraft(circleId);
  const reacting = useApiMutation('setReaction', {
    onSuccess: (message) => storeChangedMessage(queryClient, message),
  });
  const deletion = useApiMutation('deleteMessage', {
    onSuccess: (_, { messageId }) => evictMessage(queryClient, circleId, messageId),
  });

  return (message) => {
    const { id: messageId, author } = message;
    const isOwn = author.id === userId;
    const replyAction: MenuAction = {
      label: 'Reply',
      icon: Reply,
      onPress: () => updateDraft({ replyToId: messageId }),
    };
    const deleteAction: MenuAction = {
      label: 'Delete message',
      icon: Trash,
      isDestructive: true,
      onPress: () =>
        showConfirmation({
          title: 'Delete this message?',
          message: 'It goes for everyone in the circle.',
          confirmLabel: 'Delete',
          isDestructive: true,
          onConfirm: () => deletion.mutate({ circleId, messageId }),
        }),
    };
    const otherActions = isOwn
      ? [deleteAction]
      : buildSafetyActions({ targetType: 'message', targetId: messageId, author });

    function setReaction(kind: ReactionKind | null): void {
      closeSheet();
      reacting.mutate({ circleId, messageId, kind });
    }

    showMenu(
      isOwn ? 'Your message' : `${author.displayName}'s message`,
      [replyAction, ...otherActions],
      <MenuHeader message={message} onReact={setReaction} />,
    );
  };
}

const useStyles = createStyles((colors) => ({
  reaction: {
    flex: 1,
    minHeight: 52,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  ownReaction: { backgroundColor: colors.softAccent },
}));
