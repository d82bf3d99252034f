import type { User } from '@pov/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Card, layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStyles, radii, spacing } from '../../ui/theme';
import { describeProProgress } from './describeProProgress';

export function ProProgress({ user, hasUpheldReport }: { user: User; hasUpheldReport: boolean }) {
  const styles = useStyles();
  const { title, detail, fraction } = describeProProgress(user, hasUpheldReport);
  return (
    <Card gap="sm" style={styles.card}>
      <Row gap="sm">
        <Icon source={BadgeCheck} color={user.isPro ? 'accent' : 'text'} />
        <Text variant="strong" style={layoutStyles.fill}>
          {title}
        </Text>
      </Row>
      {fraction !== null && (
        <View
          accessible
          role="progressbar"
          aria-label="Progress toward Pro"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.floor(100 * fraction)}
          style={styles.track}
        >
          <View style={[styles.progress, { width: `${100 * fraction}%` }]} />
        </View>
      )}
      <Text variant="caption" color="muted">
        {detail}
      </Text>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: spacing.lg },
  track: { borderRadius: radii.pill, backgroundColor: colors.line, overflow: 'hidden' },
  progress: { height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
