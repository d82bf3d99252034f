import { voteLabels } from '@pov/contract';
import { useMutation } from '@tanstack/react-query';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useNavigation } from '../../navigation/navigation';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { Card, Column } from '../../ui/layout';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { EntryStatus } from './EntryStatus';
import type { OutboxEntry, QueuedVote } from './outboxItems';
import { QueuedAskCard } from './QueuedAskCard';
import { useOutbox, useOutboxEntries } from './useOutbox';

function QueuedVoteCard({ vote, entry }: { vote: QueuedVote; entry: OutboxEntry }) {
  const outbox = useOutbox();
  const dismissal = useMutation({ mutationFn: () => outbox.removeItem(vote) });
  return (
    <Card gap="sm" role="article" aria-label={vote.question}>
      <Column gap="xs">
        <Text variant="strong">{vote.question}</Text>
        <Text variant="caption">Your vote: {voteLabels[vote.choice]}</Text>
        <EntryStatus entry={entry} />
      </Column>
      {entry.failure && (
        <Button isCompact variant="secondary" label="Dismiss" onPress={() => dismissal.mutate()} />
      )}
    </Card>
  );
}

/** What is waiting to be sent, and what the server refused. */
export function OutboxScreen() {
  const entries = useOutboxEntries();
  const { replaceScreen } = useNavigation();
  return (
    <Screen title="Outbox">
      <ScrollBody>
        {entries.length === 0 && (
          <EmptyState
            icon={CheckCheck}
            title="Nothing is waiting"
            detail="Votes and asks wait here while you're offline."
          />
        )}
        {entries.map((entry) =>
          entry.item.kind === 'vote' ? (
            <QueuedVoteCard key={entry.item.id} vote={entry.item} entry={entry} />
          ) : (
            <QueuedAskCard
              key={entry.item.id}
              ask={entry.item}
              entry={entry}
              photoHeight={160}
              onEdit={() => replaceScreen({ name: 'newAsk' })}
            />
          ),
        )}
      </ScrollBody>
    </Screen>
  );
}
