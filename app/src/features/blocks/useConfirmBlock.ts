import type { Profile } from '@pov/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../../api/queries';
import { useShowConfirmation } from '../../ui/dialogs';
import { useShowToast } from '../../ui/Toast';

/** Returns the function that asks for confirmation and then blocks `person`. */
export function useConfirmBlock(): (person: Profile) => void {
  const queryClient = useQueryClient();
  const showConfirmation = useShowConfirmation();
  const showToast = useShowToast();
  const blocking = useApiMutation('blockUser', {
    onSuccess() {
      showToast('Blocked. You can undo this in Settings.');
      // Any cached response may hold the blocked person, feeds included.
      void queryClient.invalidateQueries();
    },
  });

  return (person) =>
    showConfirmation({
      title: `Block ${person.displayName}?`,
      message:
        "You won't see each other's asks, reasons or messages, even in a circle you share. If you're friends, that ends. We won't tell them.",
      confirmLabel: 'Block',
      isDestructive: true,
      onConfirm: () => blocking.mutate({ userId: person.id }),
    });
}
