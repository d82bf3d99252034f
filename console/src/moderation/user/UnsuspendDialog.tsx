import { endpoints, getValidationMessage, limits } from '@pov/contract';
import { useState } from 'react';
import { TextField } from '../../shared/TextField';
import { Dialog } from '../ui/Dialog';

const noteSchema = endpoints.changeSuspension.input.pick(['action', 'note']);

interface UnsuspendDialogProps {
  username: string;
  onSubmit: (note: string) => void;
  onClose: () => void;
}

export function UnsuspendDialog({ username, onSubmit, onClose }: UnsuspendDialogProps) {
  const [note, setNote] = useState('');
  const [showsError, setShowsError] = useState(false);
  const error = getValidationMessage(noteSchema, { action: 'unsuspend', note });

  function submitNote(): void {
    if (error) return setShowsError(true);
    onClose();
    onSubmit(note);
  }

  return (
    <Dialog title={`Unsuspend @${username}`} onClose={onClose}>
      <form className="stack" action={submitNote}>
        <TextField
          label="Why, for the log"
          data-autofocus
          aria-required
          maxLength={limits.reportNoteLength}
          value={note}
          error={showsError ? error : null}
          onChange={(event) => setNote(event.target.value)}
        />
        <button className="button primary">End the suspension</button>
      </form>
    </Dialog>
  );
}
