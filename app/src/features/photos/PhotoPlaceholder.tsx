import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStyles, spacing } from '../../ui/theme';

/** Fills the frame of a photo that cannot be shown. */
export function PhotoPlaceholder({ message = 'Photo not loaded' }: { message?: string }) {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.placeholder}>
      <Icon source={ImageOff} color="muted" />
      <Text variant="caption" isCentered numberOfLines={2}>
        {message}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  placeholder: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    backgroundColor: colors.line,
  },
}));
