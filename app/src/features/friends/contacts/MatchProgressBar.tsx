import { formatCount, formatNumber } from '@pov/contract';
import { ActivityIndicator, View } from 'react-native';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createStyles, radii, spacing, useColors } from '../../../ui/theme';
import type { MatchProgress } from './matchAddressBook';

/** `progress` is null until the address book has been read. */
export function MatchProgressBar({ progress }: { progress: MatchProgress | null }) {
  const styles = useStyles();
  const colors = useColors();
  const percent = progress ? Math.round((100 * progress.checkedCount) / progress.totalCount) : 0;
  return (
    <Column fills gap="md" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text variant="heading" isCentered>
        Looking for your friends
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label="Numbers checked"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Text color="muted" isCentered style={styles.count}>
        {progress
          ? `${formatNumber(progress.checkedCount)} of ${formatCount(progress.totalCount, 'number')}`
          : 'Opening your contacts…'}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  container: { justifyContent: 'center', padding: spacing.xl },
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.line, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
  count: { fontVariant: ['tabular-nums'] },
}));
