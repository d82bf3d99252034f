import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { PushPermissionRow } from '../notifications/PushPermissionRow';
import { PublicPageLinks } from '../privacy/PublicPageLinks';
import { useCurrentUser } from './currentUser';
import { RouteRow } from './RouteRow';
import { useSignOut } from './useSignOut';

export function SettingsScreen() {
  const { quietStart, quietEnd } = useCurrentUser();
  const confirmSignOut = useSignOut();
  return (
    <Screen title="Settings">
      <ScrollBody>
        <Card>
          <RouteRow icon={Pencil} label="Name and city" route={{ name: 'editProfile' }} />
          <PushPermissionRow />
          <RouteRow
            icon={Moon}
            label="Quiet hours"
            detail={quietStart ? `${quietStart}–${quietEnd}` : 'Off'}
            route={{ name: 'quietHours' }}
          />
          <RouteRow icon={Ban} label="Blocked users" route={{ name: 'blockedUsers' }} />
          <RouteRow
            icon={Download}
            label="Privacy and data"
            detail="Download your data, and more"
            route={{ name: 'privacy' }}
          />
        </Card>
        <PublicPageLinks />
        <Card>
          <ListRow isAction icon={LogOut} label="Sign out" onPress={confirmSignOut} />
          <RouteRow
            icon={Trash}
            label="Delete account"
            color="danger"
            route={{ name: 'deleteAccount' }}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
