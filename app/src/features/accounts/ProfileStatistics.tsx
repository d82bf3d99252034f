import { formatNumber, type User } from '@pov/contract';
import { StyleSheet } from 'react-native';
import { Card, Column, layoutStyles } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { computeAccuracyPercent } from '../pros/describeProProgress';

/** A longer value does not fit a third of a narrow screen in the title variant. */
const maxTitleValueLength = 4;

function formatAccuracy(user: User): string {
  const percent = computeAccuracyPercent(user);
  return percent === null ? '–' : `${percent}%`;
}

/** Three tiles side by side, or three rows under large text. */
export function ProfileStatistics({ user }: { user: User }) {
  const isStacked = useHasLargeText();
  const statistics = [
    { label: 'Points', value: formatNumber(user.points) },
    { label: 'Votes', value: formatNumber(user.votesCast) },
    { label: 'Accuracy', value: formatAccuracy(user) },
  ];
  const hasLongValue = statistics.some(({ value }) => value.length > maxTitleValueLength);

  return (
    <Column gap="sm" style={!isStacked && layoutStyles.row}>
      {statistics.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={isStacked ? styles.row : styles.tile}
        >
          <Text
            variant={hasLongValue ? 'heading' : 'title'}
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </Text>
          <Text variant="caption" color="muted" isCentered>
            {label}
          </Text>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row-reverse', alignItems: 'center', justifyContent: 'space-between' },
});
