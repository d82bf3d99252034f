import { choicesByKind, decisionLabels, type Ask, type Choice } from '@pov/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../../api/queries';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useShowConfirmation } from '../../ui/dialogs';
import { useSheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { storeAsk } from './askCache';

export function DecideButton({ ask }: { ask: Ask }) {
  const queryClient = useQueryClient();
  const { showSheet } = useSheet();
  const showConfirmation = useShowConfirmation();
  const deciding = useApiMutation('decideAsk', {
    invalidates: ['ownAsks'],
    onSuccess: (decidedAsk) => storeAsk(queryClient, decidedAsk),
  });

  function confirmDecision(decision: Choice): void {
    showConfirmation({
      title: `Go with ${decisionLabels[decision]}?`,
      message: 'Decisions are final. Voting ends, and everyone who voted is told what you chose.',
      confirmLabel: 'Confirm decision',
      onConfirm: () => deciding.mutate({ askId: ask.id, decision }),
    });
  }

  function showChoices(): void {
    showSheet(
      'What did you decide?',
      <>
        <Text color="muted">{ask.question}</Text>
        <ButtonRow>
          {choicesByKind[ask.kind].map((choice) => (
            <Button
              key={choice}
              variant="secondary"
              label={decisionLabels[choice]}
              onPress={() => confirmDecision(choice)}
            />
          ))}
        </ButtonRow>
      </>,
    );
  }

  return <Button label="Decide" isBusy={deciding.isPending} onPress={showChoices} />;
}
