import { limits, reasonCodeLabels, reasonCodes, type ReasonCode } from '@pov/contract';
import { Info } from 'lucide-react';
import { useRef, useState } from 'react';
import { TextField } from '../../shared/TextField';
import { Dialog } from './Dialog';
import { ShortcutButton, useShortcut } from './shortcuts';
import { Notice } from './states';

export interface Justification {
  reasonCode: ReasonCode;
  note: string;
}

interface ReasonPickerProps {
  /** Starts with the focus, so that Enter picks it. */
  suggestedReason?: ReasonCode;
  /** Says why no reason can be picked any more. */
  disabledNotice?: string;
  onPick: (justification: Justification) => void;
}

function ReasonPicker({ suggestedReason = 'other', disabledNotice, onPick }: ReasonPickerProps) {
  const noteRef = useRef<HTMLInputElement>(null);
  const suggestionRef = useRef<HTMLButtonElement>(null);
  const [note, setNote] = useState('');
  useShortcut('n', () => noteRef.current?.focus());

  return (
    <>
      <form action={() => suggestionRef.current?.focus()}>
        <TextField
          ref={noteRef}
          label="Note for the log (optional)"
          aria-keyshortcuts="n"
          maxLength={limits.reportNoteLength}
          value={note}
          onChange={(event) => setNote(event.target.value)}
        />
      </form>
      <p className="keyboard-hint caption muted">
        <kbd>N</kbd> to write a note · <kbd>Enter</kbd> to go on to the reasons
      </p>
      {disabledNotice && <Notice icon={Info}>{disabledNotice}</Notice>}
      <div role="group" aria-label="Reason">
        {reasonCodes.map((reasonCode, index) => (
          <ShortcutButton
            key={reasonCode}
            ref={reasonCode === suggestedReason ? suggestionRef : undefined}
            data-autofocus={reasonCode === suggestedReason}
            className="reason-option"
            disabled={Boolean(disabledNotice)}
            shortcut={String((index + 1) % 10)}
            onPress={() => onPick({ reasonCode, note })}
          >
            {reasonCodeLabels[reasonCode]}
          </ShortcutButton>
        ))}
      </div>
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
  onPick,
  onClose,
  ...pickerProps
}: ReasonDialogProps) {
  return (
    <Dialog title={title} onClose={onClose}>
      <p className="muted">{detail}</p>
      <ReasonPicker
        {...pickerProps}
        onPick={(justification) => {
          onClose();
          onPick(justification);
        }}
      />
    </Dialog>
  );
}
