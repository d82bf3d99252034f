import { Animated, StyleSheet, type ViewProps } from 'react-native';
import { Row } from './layout';
import { useAnimatedTarget } from './motion';
import { createStyles, minTouchSize, radii, spacing } from './theme';

interface ResultBarProps extends Omit<ViewProps, 'style'> {
  /** From 0 to 1. */
  fraction: number;
  isAccented: boolean;
}

/** One option's share of the votes, drawn behind `children`: its name and then its count. */
export function ResultBar({ fraction, isAccented, children, ...props }: ResultBarProps) {
  const styles = useStyles();
  const scaleX = useAnimatedTarget(fraction);
  return (
    <Row wraps style={styles.bar} {...props}>
      <Animated.View
        style={[styles.fill, isAccented && styles.accentedFill, { transform: [{ scaleX }] }]}
      />
      {children}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    justifyContent: 'space-between',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: minTouchSize,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.line,
  },
  fill: { ...StyleSheet.absoluteFill, transformOrigin: 'left', backgroundColor: colors.line },
  accentedFill: { backgroundColor: colors.softAccent },
}));
