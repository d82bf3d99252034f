import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { buildQueryKey } from '../../../api/queries';
import { useIsFocused, useNavigation } from '../../../navigation/navigation';
import { Screen, ScrollBody } from '../../../navigation/Screen';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { QueuedAskCard } from '../../outbox/QueuedAskCard';
import { useOutboxEntry } from '../../outbox/useOutbox';

interface PostingProgressProps {
  askId: string;
  /** Called when the ask has left the outbox without being posted. */
  onWithdrawn: () => void;
}

/** Shows a queued ask's status, and is replaced by its detail screen once it is posted. */
export function PostingProgress({ askId, onWithdrawn }: PostingProgressProps) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const { goBack, replaceScreen } = useNavigation();
  const entry = useOutboxEntry('ask', askId);
  const hasLeftOutbox = entry === undefined;
  // The card's own button is then the main action, and must fit on a small screen.
  const hasFailed = Boolean(entry?.failure);

  const showOutcome = useEffectEvent(() => {
    const isPosted = queryClient.getQueryData(buildQueryKey('getAsk', { askId })) !== undefined;
    if (isPosted) replaceScreen({ name: 'ask', askId });
    else onWithdrawn();
  });
  useEffect(() => {
    if (hasLeftOutbox && isFocused) showOutcome();
  }, [hasLeftOutbox, isFocused]);

  return (
    <Screen
      kind="modal"
      title="Posting your ask"
      footer={
        <Button label="Done" variant={hasFailed ? 'secondary' : 'primary'} onPress={goBack} />
      }
    >
      <ScrollBody>
        {entry?.item.kind === 'ask' && (
          <QueuedAskCard ask={entry.item} entry={entry} photoHeight={hasFailed ? 160 : 280} />
        )}
        {!hasFailed && (
          <Text variant="caption" color="muted" isCentered>
            Your ask is saved on this phone, so you can leave this screen. Its clock starts when it
            goes live.
          </Text>
        )}
      </ScrollBody>
    </Screen>
  );
}
