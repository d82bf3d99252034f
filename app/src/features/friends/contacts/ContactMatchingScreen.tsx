import BookLock from 'lucide-react-native/icons/book-lock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { describeError } from '../../../api/describeError';
import { useDevice } from '../../../device/DeviceContext';
import { Screen, ScrollBody } from '../../../navigation/Screen';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/states';
import { AddByUsername } from '../AddByUsername';
import { useShareProfile } from '../useShareProfile';
import { ContactsExplanation } from './ContactsExplanation';
import { MatchList } from './MatchList';
import { MatchProgressBar } from './MatchProgressBar';
import { useContactMatching } from './useContactMatching';

const title = 'Find friends';

export function ContactMatchingScreen() {
  const { permissions } = useDevice();
  const shareProfile = useShareProfile();
  const { matching, progress, matches } = useContactMatching();
  const startMatching = () => matching.mutate();

  if (matching.isIdle) {
    return (
      <Screen title={title} footer={<Button label="Continue" onPress={startMatching} />}>
        <ContactsExplanation />
      </Screen>
    );
  }

  if (matching.isPending) {
    return (
      <Screen title={title}>
        <MatchProgressBar progress={progress} />
      </Screen>
    );
  }

  if (matching.isSuccess && matching.data !== 'granted') {
    return (
      <Screen title={title} footer={<AddByUsername />}>
        <ScrollBody>
          <EmptyState
            icon={BookLock}
            title="Contacts are off"
            detail="That's fine. You can add friends by username instead."
          />
          {matching.data === 'blocked' && (
            <Button
              variant="secondary"
              label="Open Settings"
              onPress={() => permissions.openSettings()}
            />
          )}
          <Button variant="plain" label="Try contacts again" onPress={startMatching} />
        </ScrollBody>
      </Screen>
    );
  }

  const errorMessage = matching.error && describeError(matching.error);
  const footer = errorMessage ? (
    <Button label="Try again" onPress={startMatching} />
  ) : (
    <Button variant="secondary" icon={Share} label="Invite friends" onPress={shareProfile} />
  );
  const emptyState = errorMessage
    ? { icon: CircleAlert, title: "Couldn't check your contacts", detail: errorMessage }
    : {
        icon: UserRoundSearch,
        title: 'No matches yet',
        detail:
          "People who sign in by email, or who chose not to be found, don't show here. Send them your link instead.",
      };

  return (
    <Screen title={title} footer={footer}>
      {matches.length > 0 ? (
        <MatchList matches={matches} errorMessage={errorMessage} />
      ) : (
        <ScrollBody>
          <EmptyState {...emptyState} />
        </ScrollBody>
      )}
    </Screen>
  );
}
