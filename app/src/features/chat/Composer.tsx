import { countCharacters, getValidationMessage, limits, messageBodyField } from '@pov/contract';
import { useSetAtom } from 'jotai';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { TextField } from '../../ui/TextField';
import { createStyles, radii, spacing } from '../../ui/theme';
import { retryMessagesAtom, unsentMessagesAtom } from './chatState';
import { Quote } from './Quote';
import { emptyDraft, useMessageDraft, useUpdateMessageDraft } from './useMessageDraft';

const counterThreshold = limits.messageLength * 0.9;

export function Composer({ circleId, onSend }: { circleId: string; onSend: () => void }) {
  const styles = useStyles();
  const { createId } = useDevice();
  const inputRef = useRef<TextInput>(null);
  const { body, replyToId } = useMessageDraft(circleId);
  const updateDraft = useUpdateMessageDraft(circleId);
  const setUnsentMessages = useSetAtom(unsentMessagesAtom);
  const retryMessages = useSetAtom(retryMessagesAtom);
  const error = getValidationMessage(messageBodyField, body);

  useEffect(() => {
    if (replyToId) inputRef.current?.focus();
  }, [replyToId]);

  function queueMessage(): void {
    const message = { id: createId(), circleId, body: body.trim(), replyToId };
    // Earlier messages that failed go first, which keeps the order in which they were written.
    retryMessages();
    setUnsentMessages((messages) => [...messages, message]);
    updateDraft(emptyDraft);
    onSend();
  }

  return (
    <Column gap="sm" style={styles.composer}>
      {replyToId !== null && (
        <Row gap="sm">
          <Column fills>
            <Quote circleId={circleId} messageId={replyToId} />
          </Column>
          <IconButton
            icon={X}
            label="Cancel reply"
            onPress={() => updateDraft({ replyToId: null })}
          />
        </Row>
      )}
      <Row gap="sm" style={styles.inputRow}>
        <Column fills>
          <TextField
            ref={inputRef}
            multiline
            hidesLabel
            label="Message"
            placeholder="Message"
            value={body}
            onChangeText={(text) => updateDraft({ body: text })}
            characterLimit={
              countCharacters(body) > counterThreshold ? limits.messageLength : undefined
            }
            error={body.trim() === '' ? null : error}
          />
        </Column>
        <IconButton
          icon={ArrowUp}
          color="onAccent"
          label="Send"
          disabled={error !== null}
          onPress={queueMessage}
          style={styles.send}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  composer: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  inputRow: { alignItems: 'flex-end' },
  send: { width: 50, height: 50, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
