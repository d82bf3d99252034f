import { View } from 'react-native';
import { createStyles, radii } from './theme';

interface ProgressBarProps {
  /** What a screen reader says before the value. */
  label: string;
  /** An integer from 0 to 100. */
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.line },
  fill: { height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
