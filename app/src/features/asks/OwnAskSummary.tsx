import { decisionLabels, formatCount, type Ask, type Choice } from '@pov/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { computeSplit } from '../votes/computeSplit';
import { SplitBars } from '../votes/SplitBars';
import { AskPhotos } from './AskPhotos';

const leadLabels: Record<Choice, string> = {
  yes: 'love it',
  no: 'say not this one',
  a: 'pick A',
  b: 'pick B',
};

const maxShortQuestionLength = 50;
const thumbnailWidth = 135;
/** Of the window, so that the tally shows below the photos without scrolling. */
const maxPhotoHeightFraction = 0.3;

function Headline({ ask }: { ask: Ask }) {
  const [first, second] = computeSplit(ask);
  const leader = second.count > first.count ? second : first;
  if (ask.liveAt === null) return null;
  if (leader.percent === null)
    return (
      <Text color="muted">{ask.state === 'live' ? 'Waiting for the first vote…' : 'No votes'}</Text>
    );
  return (
    <View accessible aria-live="polite">
      <Text variant="display" color="accent" numberOfLines={1} adjustsFontSizeToFit>
        {leader.percent}%
      </Text>
      <Text variant="caption" color="muted">
        {first.count === second.count ? 'each way' : leadLabels[leader.choice]} ·{' '}
        {formatCount(first.count + second.count, 'vote')}
      </Text>
    </View>
  );
}

function StateNotice({ ask }: { ask: Ask }) {
  if (ask.state === 'pending') {
    return (
      <Notice
        icon={ShieldCheck}
        title="Your photo is being checked"
        detail="Nobody else can see it yet. The clock starts when it goes live."
      />
    );
  }
  if (ask.state === 'removed')
    return (
      <Notice
        icon={ShieldX}
        color="danger"
        title="This ask was removed"
        detail={ask.removalReason}
      />
    );
  if (ask.decision)
    return (
      <Notice
        icon={CircleCheck}
        title={`You chose ${decisionLabels[ask.decision]}`}
        detail="Everyone who voted is told."
      />
    );
  return null;
}

export function OwnAskSummary({ ask }: { ask: Ask }) {
  const hasLargeText = useHasLargeText();
  const { width, height } = useWindowDimensions();
  const fitsBesidePhoto =
    ask.kind === 'single' && ask.question.length <= maxShortQuestionLength && !hasLargeText;
  const question = (
    <Text role="heading" variant="heading">
      {ask.question}
    </Text>
  );
  return (
    <Column gap="md">
      {fitsBesidePhoto ? (
        <Row gap="md">
          <View style={styles.thumbnail}>
            <AskPhotos ask={ask} width={thumbnailWidth} maxHeight={180} />
          </View>
          <Column fills gap="xs">
            {question}
            <Headline ask={ask} />
          </Column>
        </Row>
      ) : (
        <>
          {question}
          <AskPhotos
            ask={ask}
            width={width - 2 * spacing.md}
            maxHeight={height * maxPhotoHeightFraction}
          />
          <Headline ask={ask} />
        </>
      )}
      <StateNotice ask={ask} />
      {ask.liveAt !== null && <SplitBars ask={ask} markedChoice={ask.decision} />}
    </Column>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: thumbnailWidth } });
