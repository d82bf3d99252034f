import type { User } from '@pov/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Card, layoutStyles, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { describeProProgress } from './describeProProgress';

export function ProProgress({ user, hasUpheldReport }: { user: User; hasUpheldReport: boolean }) {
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
        <ProgressBar label="Progress toward Pro" percent={Math.floor(100 * fraction)} />
      )}
      <Text variant="caption" color="muted">
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.lg } });
