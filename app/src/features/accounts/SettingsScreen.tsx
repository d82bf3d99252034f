import Ban from 'lucide-react-native/icons/ban';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import { useNavigation } from '../../navigation/navigation';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useSignOut } from './useSignOut';

export function SettingsScreen() {
  const { openScreen } = useNavigation();
  const confirmSignOut = useSignOut();
  return (
    <Screen title="Settings">
      <ScrollBody>
        <Card>
          <ListRow
            icon={Pencil}
            label="Name and city"
            onPress={() => openScreen({ name: 'editProfile' })}
          />
          <ListRow
            icon={Moon}
            label="Quiet hours"
            onPress={() => openScreen({ name: 'quietHours' })}
          />
          <ListRow
            icon={Ban}
            label="Blocked users"
            onPress={() => openScreen({ name: 'blockedUsers' })}
          />
        </Card>
        <Card>
          <ListRow isAction icon={LogOut} label="Sign out" onPress={confirmSignOut} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
