import type { Ask } from '@pov/contract';
import { useQueryClient } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import { useApiMutation } from '../../api/queries';
import { Button } from '../../ui/Button';
import { useShowConfirmation } from '../../ui/dialogs';
import { useCurrentUser } from '../accounts/currentUser';
import { storeAsk } from './askCache';
import { describeAudience } from './compose/AudienceField';

export function OpenToEveryoneButton({ ask }: { ask: Ask }) {
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const showConfirmation = useShowConfirmation();
  const opening = useApiMutation('openAskToEveryone', {
    onSuccess: (openedAsk) => storeAsk(queryClient, openedAsk),
  });

  function confirmOpening(): void {
    showConfirmation({
      title: 'Open this ask to everyone?',
      message: `${describeAudience('everyone', user)} Your friends' votes stay. This can't be undone.`,
      confirmLabel: 'Open it',
      onConfirm: () => opening.mutate({ askId: ask.id }),
    });
  }

  return (
    <Button
      variant="secondary"
      icon={Globe}
      label="Open to everyone"
      isBusy={opening.isPending}
      onPress={confirmOpening}
    />
  );
}
