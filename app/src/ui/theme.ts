import { StyleSheet, useColorScheme } from 'react-native';

const lightColors = {
  background: '#FAF7F2',
  card: '#FFFFFF',
  text: '#1B1720',
  muted: '#6B6572',
  line: '#E8E2DA',
  accent: '#D01B57',
  onAccent: '#FFFFFF',
  softAccent: '#FBD0DE',
  danger: '#B3261E',
};

type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#141117',
  card: '#211C26',
  text: '#F6F2F7',
  muted: '#A8A1B0',
  line: '#38313F',
  accent: '#FF6B9A',
  onAccent: '#1B1720',
  softAccent: '#7A2444',
  danger: '#FF9A8F',
};

/** For what is drawn over a photo, which is the same in both schemes. */
export const overlayColors = {
  text: '#FFFFFF',
  label: '#1B1720D9',
  backdrop: '#0000008C',
  viewer: '#000000',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { control: 14, photo: 16, card: 22, pill: 999 };
export const minTouchSize = 44;

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** Builds a style sheet once per scheme, and returns the hook that picks the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
