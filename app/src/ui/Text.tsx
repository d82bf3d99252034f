import type { Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors, type ColorName } from './theme';

const variants = StyleSheet.create({
  display: { fontSize: 52, lineHeight: 58, fontWeight: '800', letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 19, lineHeight: 24, fontWeight: '700', letterSpacing: -0.3 },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  tiny: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
});

export const maxTextScale = 2;

/** Large type grows less with the system's text size, as it does in the system's own apps. */
const maxScales: Partial<Record<keyof typeof variants, number>> = {
  display: 1.2,
  title: 1.4,
  heading: 1.7,
  tiny: 1.3,
};

/** For the title of a screen or a sheet, which takes its height from the content that scrolls. */
export const maxTitleScale = 1.3;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  isCentered?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScales[variant] ?? maxTextScale}
      style={[variants[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
