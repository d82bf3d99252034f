import {
  getValidationMessage,
  limits,
  pollDurations,
  pollOptionField,
  pollOptionsField,
  questionField,
  type PollDuration,
} from '@pov/contract';
import { memoize } from 'es-toolkit';
import { atom, useAtom, type PrimitiveAtom } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useApiMutation } from '../../../api/queries';
import { useDevice } from '../../../device/DeviceContext';
import { useNavigation } from '../../../navigation/navigation';
import { Screen, ScrollBody } from '../../../navigation/Screen';
import { Button } from '../../../ui/Button';
import { ErrorText } from '../../../ui/ErrorText';
import { IconButton } from '../../../ui/IconButton';
import { InvalidFieldsHint } from '../../../ui/InvalidFieldsHint';
import { TextField } from '../../../ui/TextField';
import { DurationField } from '../../asks/compose/DurationField';

interface PollDraft {
  question: string;
  options: string[];
  duration: PollDuration;
}

const emptyDraft: PollDraft = { question: '', options: ['', ''], duration: '1d' };

/** One atom per circle. It outlives the screen, so that closing it loses nothing. */
const getPollDraftAtom = memoize<(circleId: string) => PrimitiveAtom<PollDraft>>(() =>
  atom(emptyDraft),
);

export function NewPollScreen({ circleId }: { circleId: string }) {
  const { goBack } = useNavigation();
  const [id] = useState(useDevice().createId);
  const [draft, setDraft] = useAtom(getPollDraftAtom(circleId));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const creation = useApiMutation('createPoll', {
    invalidates: ['polls'],
    onSuccess: () => setDraft(emptyDraft),
  });
  const { question, options, duration } = draft;
  const questionError = getValidationMessage(questionField, question);
  const optionErrors = options.map((option) => getValidationMessage(pollOptionField, option));
  const listError = getValidationMessage(pollOptionsField, options);

  function updateOptions(buildOptions: (current: string[]) => string[]): void {
    setDraft((current) => ({ ...current, options: buildOptions(current.options) }));
  }

  function startPoll(): void {
    setIsSubmitted(true);
    if (questionError || listError) return;
    creation.mutate({ circleId, id, ...draft }, { onSuccess: () => goBack() });
  }

  function renderOption(option: string, optionIndex: number) {
    const label = `Option ${optionIndex + 1}`;
    const setText = (text: string) =>
      updateOptions((all) => all.map((other, index) => (index === optionIndex ? text : other)));
    const removeOption = () =>
      updateOptions((all) => all.filter((_, index) => index !== optionIndex));
    return (
      <TextField
        key={optionIndex}
        label={label}
        value={option}
        onChangeText={setText}
        characterLimit={limits.pollOptionLength}
        error={isSubmitted ? optionErrors[optionIndex] : null}
        action={
          options.length > limits.pollMinOptions && (
            <IconButton icon={X} color="muted" label={`Remove ${label}`} onPress={removeOption} />
          )
        }
      />
    );
  }

  return (
    <Screen
      kind="modal"
      title="New poll"
      footer={
        <>
          {isSubmitted && (
            <InvalidFieldsHint fieldErrors={{ question: questionError, options: listError }} />
          )}
          <Button label="Start poll" isBusy={creation.isPending} onPress={startPoll} />
        </>
      }
    >
      <ScrollBody>
        <TextField
          label="Question"
          placeholder="Which colour should we wear?"
          value={question}
          onChangeText={(text) => setDraft((current) => ({ ...current, question: text }))}
          characterLimit={limits.questionLength}
          error={isSubmitted ? questionError : null}
        />
        {options.map(renderOption)}
        <ErrorText message={isSubmitted && !optionErrors.some(Boolean) ? listError : null} />
        {options.length < limits.pollMaxOptions && (
          <Button
            label="Add an option"
            icon={Plus}
            variant="secondary"
            isCompact
            onPress={() => updateOptions((all) => [...all, ''])}
          />
        )}
        <DurationField
          durations={pollDurations}
          value={duration}
          onChange={(value) => setDraft({ ...draft, duration: value })}
        />
      </ScrollBody>
    </Screen>
  );
}
