import type { Poll } from '@pov/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useApiMutation } from '../../../api/queries';
import { useShowConfirmation, useShowMenu, type MenuAction } from '../../../ui/dialogs';
import { IconButton } from '../../../ui/IconButton';
import { useSafetyActions } from '../../moderation/useSafetyActions';
import { useCanManage } from '../useCanManage';

export function PollMenuButton({ poll, isClosed }: { poll: Poll; isClosed: boolean }) {
  const { id: pollId, circleId, author } = poll;
  const { isOwn, canManage } = useCanManage(poll);
  const showMenu = useShowMenu();
  const showConfirmation = useShowConfirmation();
  const buildSafetyActions = useSafetyActions();
  const closing = useApiMutation('closePoll', { invalidates: ['polls'] });
  const deletion = useApiMutation('deletePoll', { invalidates: ['polls'] });

  function confirmClosing(): void {
    showConfirmation({
      title: 'Close this poll now?',
      message: 'The result stays, and nobody can vote or change their vote.',
      confirmLabel: 'Close now',
      onConfirm: () => closing.mutate({ circleId, pollId }),
    });
  }

  function confirmDeletion(): void {
    showConfirmation({
      title: 'Delete this poll?',
      message: 'It goes for everyone, with its votes.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => deletion.mutate({ circleId, pollId }),
    });
  }

  function openMenu(): void {
    const actions: MenuAction[] = [];
    if (canManage && !isClosed) {
      actions.push({ label: 'Close poll', icon: Lock, onPress: confirmClosing });
    }
    if (canManage) {
      actions.push({
        label: 'Delete poll',
        icon: Trash,
        isDestructive: true,
        onPress: confirmDeletion,
      });
    }
    if (!isOwn)
      actions.push(...buildSafetyActions({ targetType: 'poll', targetId: pollId, author }));
    showMenu(isOwn ? 'Your poll' : `${author.displayName}'s poll`, actions);
  }

  return <IconButton icon={Ellipsis} label="Poll options" onPress={openMenu} />;
}
