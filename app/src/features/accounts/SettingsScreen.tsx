import { publicPages } from '@pov/contract';
import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useServerConnection } from '../../api/ApiContext';
import { useDevice } from '../../device/DeviceContext';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useShowToast } from '../../ui/Toast';
import { PushPermissionRow } from '../notifications/PushPermissionRow';
import { useCurrentUser } from './currentUser';
import { RouteRow } from './RouteRow';
import { useSignOut } from './useSignOut';

const linkedPages = [
  { ...publicPages.support, icon: LifeBuoy },
  { ...publicPages.childSafety, icon: ShieldCheck },
  { ...publicPages.privacy, icon: Lock },
  { ...publicPages.terms, icon: FileText },
];

function PublicPageLinks() {
  const { links } = useDevice();
  const { serverUrl } = useServerConnection();
  const showToast = useShowToast();

  function openPage(url: string): Promise<void> {
    return links.openInBrowser(url).catch(() => showToast(`Couldn't open ${url}`));
  }

  return (
    <Card>
      {linkedPages.map(({ path, title, icon }) => (
        <ListRow
          key={path}
          role="link"
          icon={icon}
          label={title}
          onPress={() => openPage(serverUrl + path)}
        />
      ))}
    </Card>
  );
}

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
            detail="Download your data, and choose who can find you"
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
