import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const minRegularWidth = 360;

/** True when a row has no room for a name, a pill and a button side by side. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minRegularWidth;
}
