import { useQueryClient } from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useApiMutation } from '../../api/queries';
import { SwitchRow } from '../../ui/ListRow';
import { storeCurrentUser, useCurrentUser } from '../accounts/currentUser';

export function AnalyticsSwitch() {
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const update = useApiMutation('updateMe', {
    onSuccess: (updatedUser) => storeCurrentUser(queryClient, updatedUser),
  });
  const pendingValue = update.isPending ? update.variables.allowsAnalytics : undefined;
  return (
    <SwitchRow
      icon={ChartColumn}
      label="Share usage data"
      detail="Tells us which features you use. Never your photos or anything you write."
      value={pendingValue ?? user.allowsAnalytics}
      disabled={update.isPending}
      onChange={(allowsAnalytics) => update.mutate({ allowsAnalytics })}
    />
  );
}
