import { hasErrorCode, type Circle } from '@pov/contract';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useApiMutation } from '../../../api/queries';
import { useNavigation } from '../../../navigation/navigation';
import { useShowConfirmation } from '../../../ui/dialogs';
import { ListRow } from '../../../ui/ListRow';

function describeLeaving({ role, memberCount }: Circle): string {
  if (memberCount === 1) return "You're its only member, so the circle will be deleted.";
  const effects =
    "Your open asks here close. Your messages, polls and cart photos stay, and you'll need a new invitation to come back.";
  return role === 'owner' ? `The longest-standing member becomes the owner. ${effects}` : effects;
}

export function ExitActions({ circle }: { circle: Circle }) {
  const { openScreen } = useNavigation();
  const showConfirmation = useShowConfirmation();
  const openCircleList = () => openScreen({ name: 'circles' });
  const leaving = useApiMutation('leaveCircle', {
    invalidates: ['circles'],
    onSuccess: openCircleList,
  });
  const deletion = useApiMutation('deleteCircle', {
    invalidates: ['circles'],
    onSuccess: openCircleList,
    // A repeat of a request whose response was lost finds no circle.
    onError: (error) => hasErrorCode(error, 'not_found') && openCircleList(),
  });

  function confirmLeaving(): void {
    showConfirmation({
      title: `Leave ${circle.name}?`,
      message: describeLeaving(circle),
      confirmLabel: 'Leave',
      isDestructive: true,
      onConfirm: () => leaving.mutate({ circleId: circle.id }),
    });
  }

  function confirmDeletion(): void {
    showConfirmation({
      title: `Delete ${circle.name}?`,
      message:
        "Its chat, polls and cart go for everyone. Its asks close and stay with the people who asked. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => deletion.mutate({ circleId: circle.id }),
    });
  }

  return (
    <>
      <ListRow
        label="Leave circle"
        icon={LogOut}
        color="danger"
        isAction
        onPress={confirmLeaving}
      />
      {circle.role === 'owner' && (
        <ListRow
          label="Delete circle"
          icon={Trash}
          color="danger"
          isAction
          onPress={confirmDeletion}
        />
      )}
    </>
  );
}
