import { limits, reasonCodeLabels, reasonCodes, type ReasonCode } from '@pov/contract';
import { useRef, useState } from 'react';
import { TextField } from '../../shared/TextField';
import { Dialog } from './Dialog';
import { ShortcutButton, useShortcut } from './shortcuts';

export interface Justification {
  reasonCode: ReasonCode;
  note: string;
}

interface ReasonPickerProps {
  /** Starts with the focus, so that Enter picks it. */
  suggestedReason?: ReasonCode;
  onPick: (justification: Justification) => void;
}

function ReasonPicker({ suggestedReason = 'other', onPick }: ReasonPickerProps) {
  const noteRef = useRef<HTMLInputElement>(null);
  const suggestionRef = useRef<HTMLButtonElement>(null);
  const [note, setNote] = useState('');
  useShortcut('n', () => noteRef.current?.focus());

  return (
    <>
      <div role="group" aria-label="Reason">
        {reasonCodes.map((reasonCode, index) => (
          <ShortcutButton
            key={reasonCode}
            ref={reasonCode === suggestedReason ? suggestionRef : undefined}
            data-autofocus={reasonCode === suggestedReason}
            className="reason-option"
            shortcut={String((index + 1) % 10)}
            onPress={() => onPick({ reasonCode, note })}
          >
            {reasonCodeLabels[reasonCode]}
          </ShortcutButton>
        ))}
      </div>
      <form action={() => suggestionRef.current?.focus()}>
        <TextField
          ref={noteRef}
          label="Note for the log (optional)"
          placeholder="N to write, Enter to go back to the reasons"
          maxLength={limits.reportNoteLength}
          value={note}
          onChange={(event) => setNote(event.target.value)}
        />
      </form>
    </>
  );
}

interface ReasonDialogProps extends ReasonPickerProps {
  title: string;
  detail: string;
  onClose: () => void;
}

/** Picking a reason acts at once, and closes the dialog. */
export function ReasonDialog({
  title,
  detail,
  suggestedReason,
  onPick,
  onClose,
}: ReasonDialogProps) {
  return (
    <Dialog title={title} onClose={onClose}>
      <p className="muted">{detail}</p>
      <ReasonPicker
        suggestedReason={suggestedReason}
        onPick={(justification) => {
          onClose();
          onPick(justification);
        }}
      />
    </Dialog>
  );
}
