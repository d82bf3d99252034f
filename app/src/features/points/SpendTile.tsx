import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconSource } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles, radii, spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface TileContentProps {
  icon: IconSource;
  title: string;
  detail: string;
}

interface SpendTileProps extends TileContentProps {
  /** What the points buy, for screen readers. */
  hint: string;
  isBusy?: boolean;
  onPress: () => void;
}

function TileText({ title, detail }: Omit<TileContentProps, 'icon'>) {
  return (
    <>
      <Text variant="label" isCentered maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Text variant="caption" color="muted" isCentered maxFontSizeMultiplier={1.4}>
        {detail}
      </Text>
    </>
  );
}

export function SpendTile({ icon, title, detail, hint, isBusy, onPress }: SpendTileProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      label={`${title}, ${detail}`}
      accessibilityHint={hint}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.tile, styles.available]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors.text} /> : <Icon source={icon} />}
      <TileText title={title} detail={detail} />
    </Touchable>
  );
}

/** Takes a `SpendTile`'s place while that spend is not possible, and says why. */
export function StatusTile({ icon, title, detail }: TileContentProps) {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${title}, ${detail}`} style={styles.tile}>
      <Icon source={icon} color="accent" />
      <TileText title={title} detail={detail} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.photo,
    borderWidth: 1,
    borderColor: colors.line,
  },
  available: { backgroundColor: colors.card, borderColor: colors.card },
}));
