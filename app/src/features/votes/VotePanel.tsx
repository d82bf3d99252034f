import { decisionLabels, describeVoteOutcome, errors, type Ask } from '@pov/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { hasSplit } from '../asks/mergeAsk';
import { useOutboxEntry } from '../outbox/useOutbox';
import { QueuedVote } from './QueuedVote';
import { ReasonBox } from './ReasonBox';
import { SplitBars } from './SplitBars';
import { VoteButtons } from './VoteButtons';

/** The vote comes first. The split and the reason box follow it. */
export function VotePanel({ ask }: { ask: Ask }) {
  const { myVote, decision, owner } = ask;
  const entry = useOutboxEntry('vote', ask.id);
  const queuedVote = entry?.item.kind === 'vote' && entry.item.id !== myVote?.id && (
    <QueuedVote choice={entry.item.choice} entry={entry} />
  );
  if (queuedVote && !entry.failure) return queuedVote;
  const canVote = !myVote && ask.state === 'live' && entry?.failure?.code !== 'ask_ended';

  return (
    <Column gap="sm">
      {queuedVote}
      {canVote && <VoteButtons ask={ask} />}
      {decision && (
        <Notice
          icon={CircleCheck}
          title={`${owner.displayName} chose ${decisionLabels[decision]}`}
          detail={myVote && describeVoteOutcome(myVote.choice === decision)}
        />
      )}
      {hasSplit(ask) && <SplitBars ask={ask} markedChoice={myVote?.choice ?? null} />}
      {!myVote && !canVote && !decision && !queuedVote && (
        <Text color="muted">{errors.ask_ended.message}</Text>
      )}
      {myVote && <ReasonBox vote={myVote} askerName={owner.displayName} />}
    </Column>
  );
}
