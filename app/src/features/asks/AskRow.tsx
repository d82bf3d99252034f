import { decisionLabels, formatCount, voteLabels, type Ask } from '@pov/contract';
import { sumBy } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useNavigation } from '../../navigation/navigation';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TouchableRow } from '../../ui/Touchable';
import { ServerPhoto } from '../photos/ServerPhoto';
import { computeSplit } from '../votes/computeSplit';
import { useListedAsk } from './askCache';
import { AskStatus } from './AskStatus';
import { hasSplit } from './mergeAsk';

function describeProgress(ask: Ask): string {
  const { myVote, decision } = ask;
  if (myVote) {
    const outcome = decision && (decision === myVote.choice ? 'Matched' : "Didn't match");
    return [`You voted ${voteLabels[myVote.choice]}`, outcome].filter(Boolean).join(' · ');
  }
  if (!hasSplit(ask)) return `${ask.owner.displayName} is waiting for your vote`;
  const voteCount = formatCount(
    sumBy(computeSplit(ask), ({ count }) => count),
    'vote',
  );
  return decision ? `${voteCount} · Chose ${decisionLabels[decision]}` : voteCount;
}

/** An ask in a compact list. */
export function AskRow({ listedAsk }: { listedAsk: Ask }) {
  const { openScreen } = useNavigation();
  const ask = useListedAsk(listedAsk);
  if (!ask) return null;

  const progress = describeProgress(ask);
  return (
    <TouchableRow onPress={() => openScreen({ name: 'ask', askId: ask.id })}>
      <Card>
        <Row gap="md">
          <ServerPhoto photoUrl={ask.photoAUrl} style={styles.thumbnail} />
          <Column fills gap="xs" style={styles.text}>
            <Text variant="strong" numberOfLines={3}>
              {ask.question}
            </Text>
            <Text variant="caption" color="muted">
              {progress}
            </Text>
            <AskStatus ask={ask} />
          </Column>
        </Row>
      </Card>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 96 },
  text: { alignItems: 'flex-start' },
});
