import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type Text, type View } from 'react-native';

/** Returns an element's ref, and moves the screen reader to it whenever `isShown` becomes true. */
export function useScreenReaderFocus<Target extends Text | View = Text>(
  isShown: boolean,
): RefObject<Target | null> {
  const targetRef = useRef<Target>(null);
  useEffect(() => {
    if (isShown && targetRef.current)
      AccessibilityInfo.sendAccessibilityEvent(targetRef.current, 'focus');
  }, [isShown]);
  return targetRef;
}
