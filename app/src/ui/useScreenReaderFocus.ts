import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';

/** Returns a heading's ref, and moves the screen reader to it whenever `isShown` becomes true. */
export function useScreenReaderFocus(isShown: boolean): RefObject<Text | null> {
  const headingRef = useRef<Text>(null);
  useEffect(() => {
    if (isShown && headingRef.current)
      AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
  }, [isShown]);
  return headingRef;
}
