import Handbag from 'lucide-react-native/icons/handbag';
import Heart from 'lucide-react-native/icons/heart';
import Shirt from 'lucide-react-native/icons/shirt';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { createStyles, radii, spacing } from '../../ui/theme';

/** Two fanned cards and a vote. */
export function WelcomeArt() {
  const styles = useStyles();
  return (
    <Row aria-hidden style={styles.art}>
      <View style={[styles.card, styles.leftCard]}>
        <Icon source={Shirt} size={56} />
      </View>
      <View style={[styles.card, styles.rightCard]}>
        <Icon source={Handbag} size={56} />
      </View>
      <View style={styles.vote}>
        <Icon source={Heart} size={24} color="onAccent" />
      </View>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  art: { justifyContent: 'center', paddingVertical: spacing.xl },
  card: {
    width: 116,
    height: 150,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  leftCard: { backgroundColor: colors.softAccent, transform: [{ rotate: '-8deg' }] },
  rightCard: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    transform: [{ rotate: '7deg' }],
  },
  vote: {
    position: 'absolute',
    bottom: 0,
    padding: 14,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
