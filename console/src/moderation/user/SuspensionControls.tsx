import type { Input, UserHistory } from '@pov/contract';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useConnection } from '../connection';
import { describeActionOnUser, suspensionDetail } from '../labels';
import { ReasonDialog } from '../ui/ReasonDialog';
import { ShortcutButton } from '../ui/shortcuts';
import { useModerationMutation } from '../useModerationMutation';
import { UnsuspendDialog } from './UnsuspendDialog';

interface SuspensionControlsProps {
  user: UserHistory;
  /** False beside an item, whose own Suspend button also removes it. */
  canSuspend: boolean;
}

export function SuspensionControls({ user, canSuspend }: SuspensionControlsProps) {
  const { api } = useConnection();
  const [dialogAction, setDialogAction] = useState<'suspend' | 'unsuspend' | null>(null);
  const changeSuspension = useModerationMutation<Omit<Input<'changeSuspension'>, 'id' | 'userId'>>({
    sendRequest: (change) => api.changeSuspension({ id: createUuid(), userId: user.id, ...change }),
    describeRequest: ({ action }) => describeActionOnUser({ action, targetType: 'user' }, user),
  });

  return (
    <>
      {user.status === 'active' && canSuspend && (
        <ShortcutButton
          shortcut="s"
          className="button danger"
          onPress={() => setDialogAction('suspend')}
        >
          Suspend
        </ShortcutButton>
      )}
      {user.status === 'suspended' && (
        <ShortcutButton shortcut="u" onPress={() => setDialogAction('unsuspend')}>
          Unsuspend
        </ShortcutButton>
      )}
      {dialogAction === 'suspend' && (
        <ReasonDialog
          title={`Suspend @${user.username}`}
          detail={suspensionDetail}
          onPick={(justification) => changeSuspension({ action: 'suspend', ...justification })}
          onClose={() => setDialogAction(null)}
        />
      )}
      {dialogAction === 'unsuspend' && (
        <UnsuspendDialog
          username={user.username}
          onSubmit={(note) => changeSuspension({ action: 'unsuspend', note })}
          onClose={() => setDialogAction(null)}
        />
      )}
    </>
  );
}
