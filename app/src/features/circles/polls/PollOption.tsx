import { formatCount } from '@pov/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Animated, StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { layoutStyles, Row } from '../../../ui/layout';
import { useAnimatedTarget } from '../../../ui/motion';
import { Text } from '../../../ui/Text';
import { createStyles, radii, spacing } from '../../../ui/theme';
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
  const styles = useStyles();
  const scaleX = useAnimatedTarget(totalCount > 0 ? voteCount / totalCount : 0);
  const countText = formatCount(voteCount, 'vote');
  const label = `${text}, ${countText}`;

  const bar = (
    <Row gap="sm" style={styles.bar}>
      <Animated.View
        style={[styles.share, isAccented && styles.accentedShare, { transform: [{ scaleX }] }]}
      />
      {isChosen && <Icon source={CircleCheck} />}
      {!isChosen && onChoose && <Icon source={Circle} color="muted" />}
      <Text variant="strong" style={layoutStyles.fill}>
        {text}
      </Text>
      <Text variant="caption">{countText}</Text>
    </Row>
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

const useStyles = createStyles((colors) => ({
  bar: {
    overflow: 'hidden',
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.control,
  },
  share: { ...StyleSheet.absoluteFill, transformOrigin: 'left', backgroundColor: colors.line },
  accentedShare: { backgroundColor: colors.softAccent },
}));
