import { publicPages } from '@pov/contract';
import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useNavigation } from '../../navigation/navigation';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { useCurrentUser } from '../accounts/currentUser';
import { AnalyticsSwitch } from './AnalyticsSwitch';
import { DownloadDataCard } from './DownloadDataCard';
import { useOpenPublicPage } from './useOpenPublicPage';

const linkedPages = [
  { name: 'privacy', icon: Lock },
  { name: 'terms', icon: FileText },
  { name: 'childSafety', icon: HeartHandshake },
  { name: 'support', icon: LifeBuoy },
] as const;

export function PrivacyScreen() {
  const { isTeen } = useCurrentUser();
  const { openScreen } = useNavigation();
  const openPublicPage = useOpenPublicPage();
  return (
    <Screen title="Privacy and data">
      <ScrollBody>
        <Notice
          icon={ShieldCheck}
          title="No ads, no tracking across apps"
          detail={
            isTeen
              ? "Only friends, your circles and other teens can see you. We collect no usage data while you're under 18."
              : 'People see your name, username and city. Never your birth date, number or email.'
          }
        />
        <DownloadDataCard />
        {!isTeen && (
          <Card>
            <AnalyticsSwitch />
          </Card>
        )}
        <Card>
          {linkedPages.map(({ name, icon }) => (
            <ListRow
              key={name}
              role="link"
              icon={icon}
              label={publicPages[name].title}
              onPress={() => openPublicPage(name)}
            />
          ))}
        </Card>
        <Card>
          <ListRow
            icon={Trash}
            color="danger"
            label="Delete my account"
            onPress={() => openScreen({ name: 'deleteAccount' })}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
