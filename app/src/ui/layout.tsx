import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStyles, radii, spacing } from './theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the space that its siblings leave. */
  fills?: boolean;
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

export function Column({ gap, fills, style, ...props }: LayoutProps) {
  return (
    <View
      // Fabric would flatten a view that has only a role and a label, and drop both.
      collapsable={props.role === undefined}
      style={[gap && { gap: spacing[gap] }, fills && layoutStyles.fill, style]}
      {...props}
    />
  );
}

export function Row({ wraps, style, ...props }: LayoutProps & { wraps?: boolean }) {
  return <Column style={[layoutStyles.row, wraps && layoutStyles.wrap, style]} {...props} />;
}

export function Card({ style, ...props }: LayoutProps) {
  const styles = useStyles();
  return <Column style={[styles.card, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radii.card, padding: spacing.md },
}));
