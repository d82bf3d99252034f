import { useApiMutation } from '../../api/queries';
import { useSession } from '../../api/session';
import { useShowConfirmation } from '../../ui/dialogs';

/** Returns the function that erases all that this phone holds of the account, and ends its session. */
export function useForgetAccount(): (notice?: string) => Promise<void> {
  return useSession().endSession;
}

/** Returns the function that asks for confirmation and then signs out. */
export function useSignOut(): () => void {
  const showConfirmation = useShowConfirmation();
  const forgetAccount = useForgetAccount();
  const signOut = useApiMutation('signOut', { onSuccess: () => forgetAccount() });
  return () =>
    showConfirmation({
      title: 'Sign out?',
      message: "You'll need a new code to sign back in.",
      confirmLabel: 'Sign out',
      isDestructive: true,
      onConfirm: () => signOut.mutate(),
    });
}
