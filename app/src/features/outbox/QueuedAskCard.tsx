import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../api/ApiContext';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { EntryStatus } from './EntryStatus';
import type { OutboxEntry, QueuedAsk } from './outboxItems';
import { QueuedPhotos } from './QueuedPhotos';
import { UploadProgress } from './UploadProgress';
import { useDiscardQueuedAsk } from './useDiscardQueuedAsk';
import { useEditQueuedAsk } from './useEditQueuedAsk';
import { useOutbox } from './useOutbox';

interface QueuedAskCardProps {
  ask: QueuedAsk;
  entry: OutboxEntry;
  photoHeight: number;
  /** Called once the ask has become the draft again. */
  onEdit?: () => void;
}

export function QueuedAskCard({ ask, entry, photoHeight, onEdit }: QueuedAskCardProps) {
  const api = useApi();
  const outbox = useOutbox();
  const editAsk = useEditQueuedAsk(onEdit);
  const confirmDiscard = useDiscardQueuedAsk(ask);
  const posting = useMutation({
    mutationFn: () => outbox.enqueueItem({ ...ask, queuedAtMs: Date.now() }),
  });
  // Any response puts the app online, which resumes the queue.
  const probing = useMutation({ mutationFn: () => api.getHealth(undefined) });

  return (
    <Card gap="md" role="article" aria-label={ask.question}>
      <EntryStatus entry={entry} />
      {!entry.failure && !ask.cartPhotos && <UploadProgress askId={ask.id} />}
      <Text variant="heading">{ask.question}</Text>
      <QueuedPhotos ask={ask} height={photoHeight} />
      {entry.failure && (
        <Button
          isCompact
          label={entry.failure.code === 'overdue' ? 'Post now' : 'Try again'}
          onPress={() => posting.mutate()}
        />
      )}
      <ButtonRow>
        <Button isCompact variant="secondary" label="Discard" onPress={confirmDiscard} />
        {/* A draft can be posted to any audience, and a cart photo must stay in its circle. */}
        {entry.failure && !ask.cartPhotos && (
          <Button isCompact variant="secondary" label="Edit" onPress={() => editAsk(ask)} />
        )}
        {entry.status === 'waiting' && (
          <Button
            isCompact
            variant="secondary"
            label="Retry now"
            isBusy={probing.isPending}
            onPress={() => probing.mutate()}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
