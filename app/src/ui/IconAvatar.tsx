import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { createStyles, radii } from './theme';

/** Leads a list row that is about no person. It has the size of an `Avatar`. */
export function IconAvatar({ icon }: { icon: IconSource }) {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Icon source={icon} size={18} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: { padding: 9, borderRadius: radii.pill, backgroundColor: colors.softAccent },
}));
