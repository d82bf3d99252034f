import { formatCount, type Poll } from '@pov/contract';
import { useQueryClient } from '@tanstack/react-query';
import { sum } from 'es-toolkit';
import { invalidateResource, useApiMutation } from '../../../api/queries';
import { useServerTime } from '../../../api/useServerTime';
import { formatDuration } from '../../../ui/durations';
import { Card, Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { PersonRow } from '../../accounts/PersonRow';
import { PollMenuButton } from './PollMenuButton';
import { PollOption } from './PollOption';

export function PollCard({ poll }: { poll: Poll }) {
  const { id: pollId, circleId, question, voteCounts } = poll;
  const queryClient = useQueryClient();
  const nowMs = useServerTime(5000);
  const voting = useApiMutation('setPollVote', {
    // Quick changes of mind reach the server in the order of the taps.
    scope: { id: pollId },
    // Stays pending until the refetch, so that the mark does not flick back in between.
    onSettled: () => invalidateResource(queryClient, 'polls', circleId),
  });
  const remainingMs = Date.parse(poll.closesAt) - nowMs;
  const isClosed = poll.isClosed || remainingMs <= 0;
  const chosenIndex = voting.isPending ? voting.variables.optionIndex : poll.myOptionIndex;
  const totalCount = sum(voteCounts);

  function renderOption(text: string, optionIndex: number) {
    const voteCount = voteCounts[optionIndex] ?? 0;
    const isChosen = optionIndex === chosenIndex;
    const isLeading = voteCount > 0 && voteCount === Math.max(...voteCounts);
    return (
      <PollOption
        key={optionIndex}
        text={text}
        voteCount={voteCount}
        totalCount={totalCount}
        isChosen={isChosen}
        isAccented={isClosed ? isLeading : isChosen}
        onChoose={isClosed ? undefined : () => voting.mutate({ circleId, pollId, optionIndex })}
      />
    );
  }

  return (
    <Card gap="sm" role="article" aria-label={question}>
      <PersonRow
        person={poll.author}
        detail={isClosed ? 'Closed' : `Closes in ${formatDuration(remainingMs)}`}
      >
        <PollMenuButton poll={poll} isClosed={isClosed} />
      </PersonRow>
      <Text role="heading" variant="heading">
        {question}
      </Text>
      <Column gap="sm" role={isClosed ? 'group' : 'radiogroup'} aria-label="Options">
        {poll.options.map(renderOption)}
      </Column>
      <Text variant="caption" color="muted">
        {formatCount(totalCount, 'vote')}
        {!isClosed && (chosenIndex === null ? ' · Tap to vote' : ' · You can change yours')}
      </Text>
    </Card>
  );
}
