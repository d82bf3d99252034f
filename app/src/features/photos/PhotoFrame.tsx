import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles, overlayColors, radii, spacing } from '../../ui/theme';

export interface PhotoFrameProps {
  /** Undefined while the photo loads. */
  uri: string | undefined;
  /** "A" or "B". */
  badge?: string;
  isHighlighted?: boolean;
  hidesBackdrop?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Shows the photo uncropped. A blurred copy fills the rest of the frame. */
export function PhotoFrame({
  uri,
  badge,
  isHighlighted,
  hidesBackdrop,
  style,
  children,
}: PhotoFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {uri === undefined && (
        <View style={styles.loadingIcon}>
          <Icon source={ImageIcon} size={26} color="muted" />
        </View>
      )}
      {uri !== undefined && (
        <>
          {!hidesBackdrop && (
            <Image source={{ uri }} resizeMode="stretch" blurRadius={16} style={styles.backdrop} />
          )}
          <Image
            source={{ uri }}
            resizeMode="contain"
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
      {badge !== undefined && (
        <View style={styles.badge}>
          <Text variant="label" allowFontScaling={false} style={styles.badgeText}>
            {badge}
          </Text>
        </View>
      )}
      {isHighlighted && <View style={styles.highlight} />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: radii.photo, backgroundColor: colors.line },
  loadingIcon: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  // Enlarged, since a blur fades towards its edges.
  backdrop: { ...StyleSheet.absoluteFill, transform: [{ scale: 1.15 }] },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: overlayColors.label,
  },
  badgeText: { color: overlayColors.text },
  highlight: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.photo,
    borderWidth: 3,
    borderColor: colors.accent,
  },
}));
