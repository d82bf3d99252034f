import { limits, type Input, type UserHistory } from '@pov/contract';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { TextField } from '../../shared/TextField';
import { useConnection } from '../connection';
import { describeAction } from '../labels';
import { Dialog } from '../ui/Dialog';
import { ReasonDialog } from '../ui/ReasonDialog';
import { ShortcutButton } from '../ui/shortcuts';
import { useModerationMutation } from '../useModerationMutation';

export const suspensionDetail =
  'They lose access at once and are told the reason. All that they posted is hidden.';

function useSuspensionChange(userId: string) {
  const { api } = useConnection();
  return useModerationMutation<Omit<Input<'changeSuspension'>, 'id' | 'userId'>>({
    sendRequest: (change) => api.changeSuspension({ id: createUuid(), userId, ...change }),
    describeSuccess: ({ action }) => describeAction({ action, targetType: 'user' }),
  });
}

export function SuspendButton({ user }: { user: UserHistory }) {
  const changeSuspension = useSuspensionChange(user.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ShortcutButton shortcut="s" className="button danger" onPress={() => setIsDialogOpen(true)}>
        Suspend
      </ShortcutButton>
      {isDialogOpen && (
        <ReasonDialog
          title={`Suspend @${user.username}`}
          detail={suspensionDetail}
          onPick={(justification) => changeSuspension({ action: 'suspend', ...justification })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

export function UnsuspendButton({ user }: { user: UserHistory }) {
  const changeSuspension = useSuspensionChange(user.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [note, setNote] = useState('');

  function submitNote(): void {
    setIsDialogOpen(false);
    changeSuspension({ action: 'unsuspend', note });
  }

  return (
    <>
      <ShortcutButton shortcut="u" onPress={() => setIsDialogOpen(true)}>
        Unsuspend
      </ShortcutButton>
      {isDialogOpen && (
        <Dialog title={`Unsuspend @${user.username}`} onClose={() => setIsDialogOpen(false)}>
          <form className="stack" action={submitNote}>
            <TextField
              label="Why, for the log"
              data-autofocus
              required
              maxLength={limits.reportNoteLength}
              value={note}
              onChange={(event) => setNote(event.target.value)}
            />
            <button className="button primary">End the suspension</button>
          </form>
        </Dialog>
      )}
    </>
  );
}
