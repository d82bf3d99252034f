import { choicesByKind, limits, voteLabels, type Ask } from '@pov/contract';
import { ChipGroup } from '../../ui/Chip';
import { ErrorText } from '../../ui/ErrorText';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { getNoteError, useAnswerDraft } from './useAnswerDraft';

export function AnswerFields({ ask }: { ask: Ask }) {
  const [{ verdict, note, isSubmitted }, updateDraft] = useAnswerDraft(ask.id);
  const options = choicesByKind[ask.kind].map((value) => ({
    value,
    label: ask.kind === 'ab' ? `Photo ${voteLabels[value]}` : voteLabels[value],
  }));
  return (
    <>
      <ChipGroup
        label="Verdict"
        options={options}
        value={verdict}
        onChange={(value) => updateDraft({ verdict: value })}
      />
      <ErrorText message={isSubmitted && verdict === null ? 'Choose your verdict.' : null} />
      <TextField
        multiline
        isTall
        label="Your note"
        placeholder="What works, and what would you change?"
        value={note}
        onChangeText={(text) => updateDraft({ note: text })}
        characterLimit={limits.proNoteLength}
        error={isSubmitted || note !== '' ? getNoteError(note) : null}
      />
      <Text variant="caption" color="muted">
        Only {ask.owner.displayName} sees your verdict. It is not a vote, and changes no count.
      </Text>
    </>
  );
}
