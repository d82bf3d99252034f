import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { EmptyState } from '../../ui/states';
import { useBackButton } from '../../ui/useBackButton';
import { useCurrentUser } from '../accounts/currentUser';
import { useSignOut } from '../accounts/useSignOut';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DownloadDataCard } from './DownloadDataCard';
import { useOpenPublicPage } from './useOpenPublicPage';

/** Replaces the whole screen stack, so it shows the deletion screen by itself. */
export function SuspendedScreen() {
  const user = useCurrentUser();
  const confirmSignOut = useSignOut();
  const openPublicPage = useOpenPublicPage();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  const closeDeletion = () => setIsDeletionOpen(false);
  useBackButton(isDeletionOpen, closeDeletion);

  if (isDeletionOpen) return <DeleteAccountScreen onBack={closeDeletion} />;
  return (
    <Screen
      kind="root"
      title="Your account"
      footer={<Button variant="secondary" label="Sign out" onPress={confirmSignOut} />}
    >
      <ScrollBody>
        <EmptyState
          icon={ShieldAlert}
          title="Your account is suspended"
          detail={user.suspensionReason ?? undefined}
        />
        <Card>
          <ListRow
            role="link"
            icon={LifeBuoy}
            label="Ask us to look again"
            onPress={() => openPublicPage('support')}
          />
          <ListRow
            role="link"
            icon={FileText}
            label="Read the rules"
            onPress={() => openPublicPage('terms')}
          />
          <ListRow
            icon={Trash}
            color="danger"
            label="Delete account"
            onPress={() => setIsDeletionOpen(true)}
          />
        </Card>
        <DownloadDataCard />
      </ScrollBody>
    </Screen>
  );
}
