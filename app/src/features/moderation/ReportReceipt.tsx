import { getValidationMessage, limits, reportNoteField, type ReasonCode } from '@pov/contract';
import Ban from 'lucide-react-native/icons/ban';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApiMutation } from '../../api/queries';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useSheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useShowToast } from '../../ui/Toast';
import { useConfirmBlock } from '../blocks/useConfirmBlock';
import type { SafetyTarget } from './SafetyTarget';

interface ReportReceiptProps {
  reportId: string;
  reasonCode: ReasonCode;
  target: SafetyTarget;
}

/** Confirms a report, and offers a note and a block. */
export function ReportReceipt({ reportId, reasonCode, target }: ReportReceiptProps) {
  const { closeSheet } = useSheet();
  const showToast = useShowToast();
  const confirmBlock = useConfirmBlock();
  const [note, setNote] = useState('');
  const noteUpdate = useApiMutation('setReportNote', {
    onSuccess: () => showToast('Your note was added to the report.'),
  });
  const validationMessage = getValidationMessage(reportNoteField, note);
  const hasNote = note.trim() !== '';

  // The sheet also closes by its backdrop, by Back and by Block. None of them drops a typed note.
  const sendUnsentNote = useEffectEvent(() => {
    if (hasNote && noteUpdate.variables?.note !== note) noteUpdate.mutate({ reportId, note });
  });
  useEffect(() => () => sendUnsentNote(), []);

  return (
    <>
      <Text color="muted">A moderator will look at it, and we'll tell you what they decide.</Text>
      {(reasonCode === 'childSafety' || reasonCode === 'harm') && (
        <Notice
          icon={LifeBuoy}
          title="Is someone in danger right now?"
          detail="Call your local emergency number, or tell an adult you trust."
        />
      )}
      <TextField
        label="Add a note (optional)"
        placeholder="What should we know?"
        multiline
        value={note}
        characterLimit={limits.reportNoteLength}
        error={validationMessage}
        onChangeText={setNote}
      />
      {hasNote ? (
        <Button
          label="Send note"
          disabled={validationMessage !== null}
          isBusy={noteUpdate.isPending}
          onPress={() => noteUpdate.mutate({ reportId, note }, { onSuccess: closeSheet })}
        />
      ) : (
        <Button label="Done" onPress={closeSheet} />
      )}
      {target.targetType !== 'user' && (
        <Button
          variant="secondary"
          icon={Ban}
          label={`Block ${target.author.displayName}`}
          onPress={() => confirmBlock(target.author)}
        />
      )}
    </>
  );
}
