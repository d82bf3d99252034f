import { durations, getValidationMessage, limits, questionField } from '@pov/contract';
import { capitalize } from 'es-toolkit';
import { useAtomValue, useStore } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useState } from 'react';
import { Screen, ScrollBody } from '../../../navigation/Screen';
import { Button } from '../../../ui/Button';
import { useShowConfirmation } from '../../../ui/dialogs';
import { ErrorText } from '../../../ui/ErrorText';
import { IconButton } from '../../../ui/IconButton';
import { InvalidFieldsHint } from '../../../ui/InvalidFieldsHint';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { useShowToast } from '../../../ui/Toast';
import { useCurrentUser } from '../../accounts/currentUser';
import { AudienceField, getDefaultAudience } from './AudienceField';
import { draftAtom, emptyDraft, getAskId, hasContent, useDraftStore, type Draft } from './draft';
import { DraftPhotos } from './DraftPhotos';
import { DurationField } from './DurationField';
import { usePostDraft } from './usePostDraft';

interface AskFormProps {
  initialCircleId: string | undefined;
  onQueued: (askId: string) => void;
}

/** Every change is saved to the draft, so closing the form loses nothing. */
export function AskForm({ initialCircleId, onQueued }: AskFormProps) {
  const user = useCurrentUser();
  const atomStore = useStore();
  const draftStore = useDraftStore();
  const showToast = useShowToast();
  const showConfirmation = useShowConfirmation();
  const posting = usePostDraft(onQueued);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const draft = useAtomValue(draftAtom);
  const { photos, question, duration, circleId } = draft;
  const audience = draft.audience ?? getDefaultAudience(user);
  const questionError = getValidationMessage(questionField, question);
  const circleError = audience === 'circle' && !circleId ? 'Choose a circle.' : null;

  function updateDraft(changes: Partial<Draft>): void {
    draftStore
      .updateDraft(changes)
      .catch(() => showToast("Couldn't save your draft on this phone."));
  }

  function selectCircle(id: string): void {
    updateDraft({ audience: 'circle', circleId: id });
  }

  const selectInitialCircle = useEffectEvent(selectCircle);
  useEffect(() => {
    if (initialCircleId) selectInitialCircle(initialCircleId);
  }, [initialCircleId]);

  function postAsk(): void {
    setIsSubmitted(true);
    const id = getAskId(draft);
    if (id && !questionError && !circleError) posting.mutate({ ...draft, id, audience });
  }

  function confirmDiscard(): void {
    showConfirmation({
      title: 'Discard this draft?',
      message: 'Its photos and question are deleted from this app.',
      confirmLabel: 'Discard',
      isDestructive: true,
      onConfirm() {
        setIsSubmitted(false);
        updateDraft(emptyDraft);
        if (initialCircleId) selectCircle(initialCircleId);
      },
    });
  }

  return (
    <Screen
      kind="modal"
      title="New ask"
      // On a small phone, the audience field is scrolled out of view.
      subtitle={capitalize(audience)}
      actions={
        hasContent(draft) && (
          <IconButton icon={Trash} color="muted" label="Discard draft" onPress={confirmDiscard} />
        )
      }
      footer={
        <>
          <ErrorText message={posting.error?.message} />
          {isSubmitted && (
            <InvalidFieldsHint
              fieldErrors={{
                photo: photos.length === 0,
                question: questionError,
                circle: circleError,
              }}
            />
          )}
          <Button label="Post ask" isBusy={posting.isPending} onPress={postAsk} />
        </>
      }
    >
      <ScrollBody>
        <DraftPhotos
          photos={photos}
          error={isSubmitted && photos.length === 0 ? 'Add a photo first.' : null}
          onChange={(buildPhotos) =>
            updateDraft({ photos: buildPhotos(atomStore.get(draftAtom).photos) })
          }
        />
        <TextField
          hidesLabel
          label="Your question"
          placeholder="Should I…?"
          value={question}
          onChangeText={(text) => updateDraft({ question: text })}
          enterKeyHint="done"
          characterLimit={limits.questionLength}
          error={isSubmitted ? questionError : null}
        />
        <DurationField
          durations={durations}
          value={duration}
          onChange={(value) => updateDraft({ duration: value })}
        />
        <Column>
          <AudienceField value={{ audience, circleId }} onChange={updateDraft} />
          <ErrorText message={isSubmitted ? circleError : null} />
          <Text variant="caption" color="muted">
            What you blur never leaves your phone.
          </Text>
        </Column>
      </ScrollBody>
    </Screen>
  );
}
