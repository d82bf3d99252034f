import type { Person } from '@pov/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useShowConfirmation, useShowMenu, type MenuAction } from '../../ui/dialogs';
import { IconButton } from '../../ui/IconButton';
import { useSafetyActions } from '../moderation/useSafetyActions';
import { useRemoveFriend } from './friendMutations';

export function ProfileMenuButton({ person }: { person: Person }) {
  const showMenu = useShowMenu();
  const showConfirmation = useShowConfirmation();
  const buildSafetyActions = useSafetyActions();
  const removal = useRemoveFriend();

  const removeAction: MenuAction = {
    label: 'Remove friend',
    icon: UserRoundMinus,
    onPress: () =>
      showConfirmation({
        title: `Remove ${person.displayName}?`,
        message: "You'll stop seeing each other's asks for friends. We won't tell them.",
        confirmLabel: 'Remove',
        isDestructive: true,
        onConfirm: () => removal.mutate({ userId: person.id }),
      }),
  };

  function openMenu(): void {
    const actions = buildSafetyActions({ targetType: 'user', targetId: person.id, author: person });
    showMenu(
      person.displayName,
      person.relationship === 'friend' ? [removeAction, ...actions] : actions,
    );
  }

  return <IconButton icon={Ellipsis} label="More options" onPress={openMenu} />;
}
