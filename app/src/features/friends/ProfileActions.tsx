import type { Person } from '@pov/contract';
import Share from 'lucide-react-native/icons/share';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useAddFriend, useRemoveFriend } from './friendMutations';
import { useShareProfile } from './useShareProfile';

/** The main action of a profile. */
export function ProfileActions({ person }: { person: Person }) {
  const { addFriend, addition } = useAddFriend();
  const removal = useRemoveFriend();
  const shareProfile = useShareProfile();
  const additionProps = {
    isBusy: addition.isPending,
    disabled: removal.isPending,
    onPress: () => addFriend(person.username),
  };
  const removalProps = {
    isBusy: removal.isPending,
    disabled: addition.isPending,
    onPress: () => removal.mutate({ userId: person.id }),
  };

  switch (person.relationship) {
    case 'none':
      return <Button icon={UserRoundPlus} label="Add friend" {...additionProps} />;
    case 'outgoing':
      return <Button variant="secondary" label="Cancel request" {...removalProps} />;
    case 'incoming':
      return (
        <ButtonRow>
          <Button variant="secondary" label="Decline" {...removalProps} />
          <Button label="Accept" {...additionProps} />
        </ButtonRow>
      );
    case 'self':
      return <Button icon={Share} label="Share my profile" onPress={shareProfile} />;
    case 'friend':
      return null;
  }
}
