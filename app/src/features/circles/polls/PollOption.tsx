import { formatCount } from '@pov/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { layoutStyles, Row } from '../../../ui/layout';
import { ResultBar } from '../../../ui/ResultBar';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';

interface PollOptionProps {
  text: string;
  voteCount: number;
  totalCount: number;
  isChosen: boolean;
  isAccented: boolean;
  /** Absent once the poll has closed. */
  onChoose?: () => void;
}

export function PollOption(props: PollOptionProps) {
  const { text, voteCount, totalCount, isChosen, isAccented, onChoose } = props;
  const countText = formatCount(voteCount, 'vote');
  const label = `${text}, ${countText}`;

  const bar = (
    <ResultBar fraction={totalCount > 0 ? voteCount / totalCount : 0} isAccented={isAccented}>
      <Row gap="sm" style={layoutStyles.shrink}>
        {isChosen && <Icon source={CircleCheck} />}
        {!isChosen && onChoose && <Icon source={Circle} color="muted" />}
        <Text variant="strong" style={layoutStyles.shrink}>
          {text}
        </Text>
      </Row>
      <Text variant="caption">{countText}</Text>
    </ResultBar>
  );

  return onChoose ? (
    <Touchable role="radio" label={label} aria-checked={isChosen} onPress={onChoose}>
      {bar}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={isChosen ? `${label}, your choice` : label}>
      {bar}
    </View>
  );
}
