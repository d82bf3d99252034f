import {
  getValidationMessage,
  isKindReason,
  limits,
  reasonField,
  unkindReasonWarning,
  type Choice,
  type Vote,
} from '@pov/contract';
import { useQueryClient } from '@tanstack/react-query';
import { memoize } from 'es-toolkit';
import { atom, useAtom, type PrimitiveAtom } from 'jotai';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useApiMutation } from '../../api/queries';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { storeVote } from '../asks/askCache';

const comparisons = ['Great colour', 'Goes with more', 'Classic'];
const suggestedReasons: Record<Choice, string[]> = {
  yes: ['Great colour', 'Lovely cut', 'Worth it'],
  no: ['Try another colour', 'Hard to match'],
  a: comparisons,
  b: comparisons,
};

/** One atom per vote id, so that an unsent reason outlives a card that scrolls out of its list. */
const getTypedTextAtom = memoize<(voteId: string) => PrimitiveAtom<string | null>>(() =>
  atom<string | null>(null),
);

/** `savedVote` is null while the box holds text that has not been sent. */
function describeVisibility(savedVote: Vote | null, askerName: string): string {
  if (!savedVote?.reason) return `Only ${askerName} sees your reason, with your name.`;
  return savedVote.reasonState === 'hidden'
    ? `Hidden: ${askerName} won't see this. You can rewrite it.`
    : `Sent. Only ${askerName} sees it, with your name.`;
}

interface ReasonBoxProps {
  vote: Vote;
  askerName: string;
}

export function ReasonBox({ vote, askerName }: ReasonBoxProps) {
  const queryClient = useQueryClient();
  /** Null while the box shows the saved reason. */
  const [typedText, setTypedText] = useAtom(getTypedTextAtom(vote.id));
  const saving = useApiMutation('setReason', {
    meta: { showsOwnError: true },
    onSuccess(result, { reason }) {
      storeVote(queryClient, result.vote);
      setTypedText((currentText) => (currentText === reason ? null : currentText));
    },
  });
  useAnnouncement(saving.data && describeVisibility(saving.data.vote, askerName));

  const savedText = vote.reason ?? '';
  const text = typedText ?? savedText;
  const isEdited = text !== savedText;
  const validationMessage = getValidationMessage(reasonField, text);
  // The warning does not stop the reason from being sent: the server then saves it as hidden.
  const isUnkind = isEdited
    ? !validationMessage && !isKindReason(text)
    : vote.reasonState === 'hidden';

  function sendReason(reason: string): void {
    setTypedText(reason);
    if (reasonField.isValidSync(reason)) saving.mutate({ askId: vote.askId, reason });
  }

  return (
    <Column gap="xs">
      <TextField
        hidesLabel
        label="Add a reason (optional)"
        placeholder="Add a reason (optional)"
        value={text}
        onChangeText={setTypedText}
        onSubmitEditing={() => sendReason(text)}
        enterKeyHint="send"
        characterLimit={limits.reasonLength}
        error={
          validationMessage ?? saving.error?.message ?? (isUnkind ? unkindReasonWarning : null)
        }
        action={
          isEdited && (
            <IconButton
              icon={SendHorizontal}
              color="accent"
              label="Send reason"
              disabled={saving.isPending}
              onPress={() => sendReason(text)}
            />
          )
        }
      />
      {text === '' && (
        <Row wraps gap="xs">
          {suggestedReasons[vote.choice].map((reason) => (
            <Chip key={reason} label={reason} onPress={() => sendReason(reason)} />
          ))}
        </Row>
      )}
      <Text variant="caption" color="muted">
        {describeVisibility(isEdited ? null : vote, askerName)}
      </Text>
    </Column>
  );
}
