import type { BlockedUser } from '@pov/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useApiMutation, useApiPages } from '../../api/queries';
import { Screen } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { useShowConfirmation } from '../../ui/dialogs';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { PagedList } from '../../ui/PagedList';
import { EmptyState } from '../../ui/states';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { PersonSummary } from '../accounts/PersonRow';

function BlockedUserRow({ user }: { user: BlockedUser }) {
  const showConfirmation = useShowConfirmation();
  const hasLargeText = useHasLargeText();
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
    <Column gap="sm" style={!hasLargeText && layoutStyles.row}>
      <Row fills={!hasLargeText}>
        <PersonSummary person={user} detail={`@${user.username}`} />
      </Row>
      <Button
        isCompact
        variant="secondary"
        label="Unblock"
        aria-label={`Unblock ${user.displayName}`}
        isBusy={unblocking.isPending}
        onPress={confirmUnblocking}
      />
    </Column>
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
