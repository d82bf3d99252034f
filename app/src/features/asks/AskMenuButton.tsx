import type { Ask } from '@pov/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useApiMutation } from '../../api/queries';
import { useShowConfirmation, useShowMenu, type MenuAction } from '../../ui/dialogs';
import { IconButton } from '../../ui/IconButton';
import { useCurrentUserId } from '../accounts/currentUser';
import { useShareLink } from '../friends/useShareLink';
import { useSafetyActions } from '../moderation/useSafetyActions';

export function AskMenuButton({ ask, onDeleted }: { ask: Ask; onDeleted?: () => void }) {
  const isOwn = useCurrentUserId() === ask.ownerId;
  const showMenu = useShowMenu();
  const showConfirmation = useShowConfirmation();
  const shareLink = useShareLink();
  const buildSafetyActions = useSafetyActions();
  const deletion = useApiMutation('deleteAsk', {
    invalidates: ['ownAsks', 'circleAsks'],
    onSuccess: () => onDeleted?.(),
  });

  const shareAction: MenuAction = {
    label: 'Share link',
    icon: Share,
    onPress: () => shareLink('What do you think?', 'ask', ask.id),
  };
  const deleteAction: MenuAction = {
    label: 'Delete ask',
    icon: Trash,
    isDestructive: true,
    onPress: () =>
      showConfirmation({
        title: 'Delete this ask?',
        message: "Its photos, votes and reasons go too. This can't be undone.",
        confirmLabel: 'Delete',
        isDestructive: true,
        onConfirm: () => deletion.mutate({ askId: ask.id }),
      }),
  };

  function openMenu(): void {
    const otherActions = isOwn
      ? [deleteAction]
      : buildSafetyActions({ targetType: 'ask', targetId: ask.id, author: ask.owner });
    showMenu(
      isOwn ? 'Your ask' : `${ask.owner.displayName}'s ask`,
      ask.state === 'removed' ? otherActions : [shareAction, ...otherActions],
    );
  }

  return <IconButton icon={Ellipsis} label="More options" onPress={openMenu} />;
}
