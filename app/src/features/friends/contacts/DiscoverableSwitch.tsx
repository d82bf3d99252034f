import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../../../api/queries';
import { SwitchRow } from '../../../ui/ListRow';
import { storeCurrentUser, useCurrentUser } from '../../accounts/currentUser';

export function DiscoverableSwitch() {
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const update = useApiMutation('updateMe', {
    onSuccess: (updatedUser) => storeCurrentUser(queryClient, updatedUser),
  });
  const pendingValue = update.isPending ? update.variables.isDiscoverable : undefined;
  return (
    <SwitchRow
      label="Let people find me by my number"
      detail="Applies if you sign in with a phone number."
      value={pendingValue ?? user.isDiscoverable}
      disabled={update.isPending}
      onChange={(isDiscoverable) => update.mutate({ isDiscoverable })}
    />
  );
}
