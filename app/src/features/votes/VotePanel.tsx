import { decisionLabels, describeVoteOutcome, errors, type Ask } from '@pov/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { hasSplit } from '../asks/mergeAsk';
import { ReasonBox } from './ReasonBox';
import { SplitBars } from './SplitBars';
import { VoteButtons } from './VoteButtons';

/** The vote comes first. The split and the reason box follow it. */
export function VotePanel({ ask, onReasonFocus }: { ask: Ask; onReasonFocus?: () => void }) {
  const { myVote, decision, owner } = ask;
  if (!myVote && ask.state === 'live') return <VoteButtons ask={ask} />;

  return (
    <Column gap="sm">
      {decision && (
        <Notice
          icon={CircleCheck}
          title={`${owner.displayName} chose ${decisionLabels[decision]}`}
          detail={myVote && describeVoteOutcome(myVote.choice === decision)}
        />
      )}
      {hasSplit(ask) && <SplitBars ask={ask} markedChoice={myVote?.choice ?? null} />}
      {!myVote && !decision && <Text color="muted">{errors.ask_ended.message}</Text>}
      {myVote && <ReasonBox vote={myVote} askerName={owner.displayName} onFocus={onReasonFocus} />}
    </Column>
  );
}
