import { StyleSheet, View } from 'react-native';
import type { IconSource } from '../../ui/Icon';
import { layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { overlayColors, radii, spacing } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

/** An icon, with or without text, that stays legible over any photo. */
export function OverlayLabel({ icon: Glyph, text }: { icon: IconSource; text?: string }) {
  return (
    <Row style={[styles.label, text !== undefined && styles.wideLabel]}>
      <View aria-hidden>
        <Glyph size={text === undefined ? 20 : 16} color={overlayColors.text} />
      </View>
      {text !== undefined && (
        <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.text}>
          {text}
        </Text>
      )}
    </Row>
  );
}

interface OverlayButtonProps extends TouchableProps {
  icon: IconSource;
  text?: string;
}

export function OverlayButton({ icon, text, style, ...props }: OverlayButtonProps) {
  return (
    <Touchable style={[layoutStyles.shrink, styles.button, style]} {...props}>
      <OverlayLabel icon={icon} text={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { gap: 6, padding: 7, borderRadius: radii.card, backgroundColor: overlayColors.label },
  wideLabel: { paddingLeft: 10, paddingRight: spacing.md },
  text: { flexShrink: 1, color: overlayColors.text },
  button: { padding: 5 },
});
