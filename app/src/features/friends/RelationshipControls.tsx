import type { Person } from '@pov/contract';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Pill } from '../../ui/Pill';
import { useAddFriend, useRemoveFriend } from './friendMutations';

/** The controls at the right of a person's row. */
export function RelationshipControls({ person }: { person: Person }) {
  const { addFriend, addition } = useAddFriend();
  const removal = useRemoveFriend();
  const { displayName, relationship } = person;
  const addPerson = () => addFriend(person.username);
  const removeRequest = () => removal.mutate({ userId: person.id });

  switch (relationship) {
    case 'none':
      return (
        <Button
          isCompact
          label="Add"
          aria-label={`Add ${displayName}`}
          isBusy={addition.isPending}
          onPress={addPerson}
        />
      );
    case 'outgoing':
      return (
        <Button
          isCompact
          variant="secondary"
          label="Cancel"
          aria-label={`Cancel request to ${displayName}`}
          isBusy={removal.isPending}
          onPress={removeRequest}
        />
      );
    case 'incoming':
      return (
        <>
          <Button
            isCompact
            label="Accept"
            aria-label={`Accept ${displayName}`}
            isBusy={addition.isPending}
            disabled={removal.isPending}
            onPress={addPerson}
          />
          <IconButton
            icon={X}
            color="muted"
            label={`Decline ${displayName}`}
            disabled={addition.isPending || removal.isPending}
            onPress={removeRequest}
          />
        </>
      );
    case 'friend':
      return <Pill icon={Check} text="Friends" color="muted" />;
    case 'self':
      return null;
  }
}
