import { formatCount, voteLabels, type Ask, type Choice } from '@pov/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { ResultBar } from '../../ui/ResultBar';
import { Text } from '../../ui/Text';
import { computeSplit, type Share } from './computeSplit';

interface SplitBarProps {
  share: Share;
  isMarked: boolean;
  isAccented: boolean;
}

function SplitBar({ share: { choice, count, percent }, isMarked, isAccented }: SplitBarProps) {
  const countText = formatCount(count, 'vote');
  const percentText = percent === null ? null : `${percent}%`;
  const spokenParts = [countText, percentText, isMarked && 'your choice'].filter(Boolean);
  return (
    <ResultBar
      accessible
      role="group"
      aria-label={`${voteLabels[choice]}: ${spokenParts.join(', ')}`}
      fraction={(percent ?? 0) / 100}
      isAccented={isAccented}
    >
      <Row gap="sm">
        <Text variant="strong">{voteLabels[choice]}</Text>
        {isMarked && <Icon source={CircleCheck} size={16} />}
      </Row>
      <Row gap="sm">
        <Text variant="caption">{countText}</Text>
        {percentText !== null && <Text variant="strong">{percentText}</Text>}
      </Row>
    </ResultBar>
  );
}

/** Accents `markedChoice`, which is the user's own, or else the side that leads. */
export function SplitBars({ ask, markedChoice }: { ask: Ask; markedChoice: Choice | null }) {
  return (
    <Column gap="sm">
      {computeSplit(ask).map((share) => (
        <SplitBar
          key={share.choice}
          share={share}
          isMarked={share.choice === markedChoice}
          isAccented={markedChoice ? share.choice === markedChoice : (share.percent ?? 0) > 50}
        />
      ))}
    </Column>
  );
}
