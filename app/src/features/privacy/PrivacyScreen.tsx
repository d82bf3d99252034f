import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useCurrentUser } from '../accounts/currentUser';
import { RouteRow } from '../accounts/RouteRow';
import { DiscoverableSwitch } from '../friends/contacts/DiscoverableSwitch';
import { DownloadDataCard } from './DownloadDataCard';
import { PrivacySwitch } from './PrivacySwitch';
import { PublicPageLinks } from './PublicPageLinks';

export function PrivacyScreen() {
  const { isTeen } = useCurrentUser();
  return (
    <Screen title="Privacy and data">
      <ScrollBody>
        <Notice
          icon={EyeOff}
          title="No ads, no tracking across apps"
          detail={
            isTeen
              ? "Only friends, your circles and other teens can see you. We collect no usage data while you're under 18."
              : 'People see your name, username and city. Never your birth date, number or email.'
          }
        />
        <DownloadDataCard />
        <Card gap="sm">
          <DiscoverableSwitch />
          {!isTeen && (
            <PrivacySwitch
              field="allowsAnalytics"
              label="Share usage data"
              detail="Tells us which features you use. Never your photos or anything you write."
            />
          )}
        </Card>
        <PublicPageLinks />
        <Card>
          <RouteRow
            icon={Trash}
            color="danger"
            label="Delete account"
            route={{ name: 'deleteAccount' }}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
