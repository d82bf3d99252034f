import { View } from 'react-native';
import { Text } from './Text';
import { createStyles, radii } from './theme';

const maxCount = 99;

/** An unread count. The control that holds it says the count in its own label. */
export function Badge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="tiny" color="onAccent" isCentered>
        {count > maxCount ? `${maxCount}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
