import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Screen } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/states';
import { useCurrentUser } from '../accounts/currentUser';
import { useSignOut } from '../accounts/useSignOut';

export function SuspendedScreen() {
  const user = useCurrentUser();
  const confirmSignOut = useSignOut();
  return (
    <Screen
      kind="root"
      title="Your account"
      footer={<Button variant="secondary" label="Sign out" onPress={confirmSignOut} />}
    >
      <EmptyState
        icon={ShieldAlert}
        title="Your account is suspended"
        detail={user.suspensionReason ?? undefined}
      />
    </Screen>
  );
}
