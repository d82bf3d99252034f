import { formatCount, voteLabels, type Ask, type Choice } from '@pov/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Animated, StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { useAnimatedTarget } from '../../ui/motion';
import { Text } from '../../ui/Text';
import { createStyles, radii, spacing } from '../../ui/theme';
import { computeSplit, type Share } from './computeSplit';

interface SplitBarProps {
  share: Share;
  isMarked: boolean;
  isAccented: boolean;
}

function SplitBar({ share: { choice, count, percent }, isMarked, isAccented }: SplitBarProps) {
  const styles = useStyles();
  const scaleX = useAnimatedTarget((percent ?? 0) / 100);
  const countText = formatCount(count, 'vote');
  const percentText = percent === null ? null : `${percent}%`;
  const spokenParts = [countText, percentText, isMarked && 'your choice'].filter(Boolean);
  return (
    <Row
      wraps
      accessible
      role="group"
      aria-label={`${voteLabels[choice]}: ${spokenParts.join(', ')}`}
      style={styles.bar}
    >
      <Animated.View
        style={[styles.fill, isAccented && styles.accentedFill, { transform: [{ scaleX }] }]}
      />
      <Row gap="sm">
        <Text variant="strong">{voteLabels[choice]}</Text>
        {isMarked && <Icon source={CircleCheck} size={16} />}
      </Row>
      <Row gap="sm">
        <Text variant="caption">{countText}</Text>
        {percentText !== null && <Text variant="strong">{percentText}</Text>}
      </Row>
    </Row>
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

const useStyles = createStyles((colors) => ({
  bar: {
    justifyContent: 'space-between',
    alignContent: 'center',
    minHeight: 44,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.line,
  },
  fill: { ...StyleSheet.absoluteFill, transformOrigin: 'left', backgroundColor: colors.line },
  accentedFill: { backgroundColor: colors.softAccent },
}));
