import type { BlockedUser } from '@pov/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useApiMutation, useApiPages } from '../../api/queries';
import { Screen } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { useShowConfirmation } from '../../ui/dialogs';
import { Row } from '../../ui/layout';
import { PagedList } from '../../ui/PagedList';
import { EmptyState } from '../../ui/states';
import { PersonSummary } from '../accounts/PersonRow';

function BlockedUserRow({ user }: { user: BlockedUser }) {
  const showConfirmation = useShowConfirmation();
  const unblocking = useApiMutation('unblockUser', { invalidates: ['blocks', 'feed'] });

  function confirmUnblocking(): void {
    showConfirmation({
      title: `Unblock ${user.displayName}?`,
      message:
        "You may see each other's asks and messages again. This doesn't make you friends, and we won't tell them.",
      confirmLabel: 'Unblock',
      onConfirm: () => unblocking.mutate({ userId: user.id }),
    });
  }

  return (
    <Row gap="sm">
      <PersonSummary person={user} detail={`@${user.username}`} />
      <Button
        isCompact
        variant="secondary"
        label="Unblock"
        aria-label={`Unblock ${user.displayName}`}
        isBusy={unblocking.isPending}
        onPress={confirmUnblocking}
      />
    </Row>
  );
}

export function BlockedUsersScreen() {
  const query = useApiPages('listBlockedUsers', {});
  return (
    <Screen title="Blocked users">
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title="You haven't blocked anyone"
            detail="You can block someone from the menu on their ask, profile, message or reason. We never tell them."
          />
        }
        renderItem={({ item }) => <BlockedUserRow key={item.id} user={item} />}
      />
    </Screen>
  );
}
