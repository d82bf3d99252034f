import { limits, type Profile } from '@pov/contract';
import Check from 'lucide-react-native/icons/check';
import { useApiMutation, useApiQuery } from '../../api/queries';
import { Screen } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { Pill } from '../../ui/Pill';
import { QueryView } from '../../ui/states';
import { Text } from '../../ui/Text';
import { PersonRow } from '../accounts/PersonRow';
import { FriendPicker } from './FriendPicker';

function InviteButton({ circleId, friend }: { circleId: string; friend: Profile }) {
  const invitation = useApiMutation('inviteMember', { invalidates: ['circles'] });
  return (
    <Button
      label="Invite"
      aria-label={`Invite ${friend.displayName}`}
      isCompact
      isBusy={invitation.isPending}
      onPress={() => invitation.mutate({ circleId, userId: friend.id })}
    />
  );
}

export function CircleInviteScreen({ circleId }: { circleId: string }) {
  const circle = useApiQuery('getCircle', { circleId }).data;
  const membersQuery = useApiQuery('listCircleMembers', { circleId });

  function renderStatus(friend: Profile) {
    if (membersQuery.data?.items.some(({ person }) => person.id === friend.id)) {
      return <Pill text="Member" color="muted" />;
    }
    if (membersQuery.data?.invitees.some(({ id }) => id === friend.id)) {
      return <Pill text="Invited" icon={Check} />;
    }
    return <InviteButton key={friend.id} circleId={circleId} friend={friend} />;
  }

  return (
    <Screen title="Invite friends">
      <QueryView scrollsPlaceholder query={membersQuery}>
        {() => (
          <FriendPicker
            header={
              <Text variant="caption" color="muted">
                {circle &&
                  `${circle.memberCount + circle.invitationCount} of ${limits.circleMembers} places taken, counting open invitations.`}
              </Text>
            }
            renderFriend={(friend) => <PersonRow person={friend}>{renderStatus(friend)}</PersonRow>}
          />
        )}
      </QueryView>
    </Screen>
  );
}
