import { useWindowDimensions } from 'react-native';

/** In points at the default text size. A narrower screen has no room for two columns of text. */
const minTwoColumnWidth = 300;

/** True when the system's text size is so large for this screen that columns should stack. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minTwoColumnWidth;
}
