import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../../api/queries';
import { SwitchRow } from '../../ui/ListRow';
import { storeCurrentUser, useCurrentUser } from '../accounts/currentUser';

interface PrivacySwitchProps {
  field: 'isDiscoverable' | 'allowsAnalytics';
  label: string;
  detail: string;
}

/** Shows the new value while it is being saved, and the old one again if that fails. */
export function PrivacySwitch({ field, ...content }: PrivacySwitchProps) {
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const update = useApiMutation('updateMe', {
    onSuccess: (updatedUser) => storeCurrentUser(queryClient, updatedUser),
  });
  const pendingValue = update.isPending ? update.variables[field] : undefined;
  return (
    <SwitchRow
      {...content}
      value={pendingValue ?? user[field]}
      disabled={update.isPending}
      onChange={(value) => update.mutate({ [field]: value })}
    />
  );
}
