import { deletionEffects } from '@pov/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { describeError } from '../../api/describeError';
import { useApiMutation } from '../../api/queries';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { useShowConfirmation } from '../../ui/dialogs';
import { ErrorText } from '../../ui/ErrorText';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useCurrentUser } from '../accounts/currentUser';
import { useEraseDataAndSignOut } from '../accounts/useSignOut';
import { DownloadDataCard } from './DownloadDataCard';
import { TitledText } from './TitledText';
import { useIsDownloadingData } from './useDownloadData';

export function DeleteAccountScreen({ onBack }: { onBack?: () => void }) {
  const { username } = useCurrentUser();
  const showConfirmation = useShowConfirmation();
  const eraseDataAndSignOut = useEraseDataAndSignOut();
  // Deleting revokes the session, which would cut a running download short.
  const isDownloading = useIsDownloadingData();
  const deletion = useApiMutation('deleteAccount', {
    meta: { showsOwnError: true },
    onSuccess: () => eraseDataAndSignOut('Your account is deleted.'),
  });

  function confirmDeletion() {
    showConfirmation({
      title: `Delete @${username}?`,
      message: "Your asks, photos, votes and points will be gone. We can't bring them back.",
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
      onConfirm: () => deletion.mutate(),
    });
  }

  return (
    <Screen
      title="Delete account"
      onBack={onBack}
      footer={
        <>
          <ErrorText message={deletion.error && describeError(deletion.error)} />
          <Button
            variant="danger"
            label="Delete my account"
            disabled={isDownloading}
            isBusy={deletion.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <ScrollBody>
        <Notice icon={TriangleAlert} color="danger" title="This can't be undone" />
        <Card gap="sm">
          {deletionEffects.map((effect) => (
            <TitledText key={effect.title} {...effect} />
          ))}
        </Card>
        <DownloadDataCard />
      </ScrollBody>
    </Screen>
  );
}
