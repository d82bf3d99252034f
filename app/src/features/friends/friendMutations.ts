import type { Person } from '@pov/contract';
import { useQueryClient } from '@tanstack/react-query';
import { invalidateResource, useApiMutation } from '../../api/queries';
import { useShowConfirmation } from '../../ui/dialogs';
import { useShowToast } from '../../ui/Toast';
import { useCurrentUser } from '../accounts/currentUser';

// Each `onSuccess` returns its refetch, so that a button stays busy until its row has changed.

function describeAddition({ relationship, displayName }: Person): string {
  return relationship === 'friend'
    ? `You and ${displayName} are friends.`
    : `Request sent to ${displayName}.`;
}

interface AddFriendOptions {
  showsOwnError?: boolean;
  onAdded?: () => void;
}

/** `addFriend` sends a request, or accepts that person's. */
export function useAddFriend({ showsOwnError, onAdded }: AddFriendOptions = {}) {
  const { isTeen } = useCurrentUser();
  const queryClient = useQueryClient();
  const showConfirmation = useShowConfirmation();
  const showToast = useShowToast();
  const addition = useApiMutation('addFriend', {
    meta: { showsOwnError },
    onSuccess(person) {
      showToast(describeAddition(person));
      onAdded?.();
      if (person.relationship === 'friend') void invalidateResource(queryClient, 'feed');
      return invalidateResource(queryClient, 'friends');
    },
  });

  function addFriend(username: string): void {
    if (!isTeen) return addition.mutate({ username });
    // The server never tells one user another's age, so a teen is warned about everyone.
    showConfirmation({
      title: `Do you know @${username} in real life?`,
      message:
        'They could be an adult. Friends see your asks and photos and can invite you to circles, so only add people you know and trust. You can remove or block anyone, and we never tell them.',
      confirmLabel: 'Yes, I know them',
      onConfirm: () => addition.mutate({ username }),
    });
  }

  return { addFriend, addition };
}

/** Removes a friend, or declines or cancels a request. */
export function useRemoveFriend() {
  const queryClient = useQueryClient();
  return useApiMutation('removeFriend', {
    invalidates: ['feed'],
    onSuccess: () => invalidateResource(queryClient, 'friends'),
  });
}
