import { formatCount, formatNumber } from '@pov/contract';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Column } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { spacing, useColors } from '../../../ui/theme';
import type { MatchProgress } from './matchAddressBook';

/** `progress` is null until the address book has been read. */
export function MatchProgressBar({ progress }: { progress: MatchProgress | null }) {
  const colors = useColors();
  const percent = progress ? Math.round((100 * progress.checkedCount) / progress.totalCount) : 0;
  return (
    <Column fills gap="md" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text variant="heading" isCentered>
        Looking for your friends
      </Text>
      <ProgressBar label="Numbers checked" percent={percent} />
      <Text color="muted" isCentered style={styles.count}>
        {progress
          ? `${formatNumber(progress.checkedCount)} of ${formatCount(progress.totalCount, 'number')}`
          : 'Opening your contacts…'}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', padding: spacing.xl },
  count: { fontVariant: ['tabular-nums'] },
});
