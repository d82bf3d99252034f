import { formatCount, type Circle, type CircleMember, type Profile } from '@pov/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import X from 'lucide-react-native/icons/x';
import { useApiMutation, useApiQuery } from '../../../api/queries';
import { useShowConfirmation, useShowMenu, type MenuAction } from '../../../ui/dialogs';
import { IconButton } from '../../../ui/IconButton';
import { Card } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Pill } from '../../../ui/Pill';
import { QueryView } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { useCurrentUserId } from '../../accounts/currentUser';
import { PersonRow } from '../../accounts/PersonRow';
import { useSafetyActions } from '../../moderation/useSafetyActions';

function useConfirmRemoval(): (subject: string, onConfirm: () => void) => void {
  const showConfirmation = useShowConfirmation();
  return (subject, onConfirm) =>
    showConfirmation({
      title: `Remove ${subject}?`,
      message: "They lose the chat, polls, cart and asks at once. They aren't notified.",
      confirmLabel: 'Remove',
      isDestructive: true,
      onConfirm,
    });
}

function MemberRow({ circle, member: { person, role } }: { circle: Circle; member: CircleMember }) {
  const isCurrentUser = useCurrentUserId() === person.id;
  const showMenu = useShowMenu();
  const confirmRemoval = useConfirmRemoval();
  const buildSafetyActions = useSafetyActions();
  const removal = useApiMutation('removeMember', { invalidates: ['circles'] });
  const removeAction: MenuAction = {
    label: 'Remove from circle',
    icon: UserRoundMinus,
    isDestructive: true,
    onPress: () =>
      confirmRemoval(person.displayName, () =>
        removal.mutate({ circleId: circle.id, userId: person.id }),
      ),
  };

  function openMenu(): void {
    const actions = buildSafetyActions({ targetType: 'user', targetId: person.id, author: person });
    showMenu(person.displayName, circle.role === 'owner' ? [removeAction, ...actions] : actions);
  }

  return (
    <PersonRow person={person}>
      {role === 'owner' && <Pill text="Owner" />}
      {!isCurrentUser && (
        <IconButton
          icon={Ellipsis}
          label={`Options for ${person.displayName}`}
          onPress={openMenu}
        />
      )}
    </PersonRow>
  );
}

function InviteeRow({ circleId, person }: { circleId: string; person: Profile }) {
  const cancellation = useApiMutation('removeMember', { invalidates: ['circles'] });
  return (
    <PersonRow person={person}>
      <Pill text="Invited" color="muted" />
      <IconButton
        icon={X}
        label={`Cancel ${person.displayName}'s invitation`}
        disabled={cancellation.isPending}
        onPress={() => cancellation.mutate({ circleId, userId: person.id })}
      />
    </PersonRow>
  );
}

function HiddenMembersRow({ circleId, count }: { circleId: string; count: number }) {
  const confirmRemoval = useConfirmRemoval();
  const removal = useApiMutation('removeHiddenMembers', { invalidates: ['circles'] });
  const subject = formatCount(count, 'unavailable member');
  return (
    <ListRow
      label={`Remove ${subject}`}
      icon={EyeOff}
      isAction
      onPress={() => confirmRemoval(subject, () => removal.mutate({ circleId }))}
    />
  );
}

export function MemberList({ circle }: { circle: Circle }) {
  const query = useApiQuery('listCircleMembers', { circleId: circle.id });
  return (
    <QueryView query={query}>
      {({ items, invitees, hiddenCount }) => (
        <Card gap="sm">
          <Text role="heading" variant="label">
            Members
          </Text>
          {items.map((member) => (
            <MemberRow key={member.person.id} circle={circle} member={member} />
          ))}
          {invitees.map((person) => (
            <InviteeRow key={person.id} circleId={circle.id} person={person} />
          ))}
          {circle.role === 'owner' && hiddenCount > 0 && (
            <HiddenMembersRow circleId={circle.id} count={hiddenCount} />
          )}
        </Card>
      )}
    </QueryView>
  );
}
