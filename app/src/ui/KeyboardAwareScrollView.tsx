import { useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** Scrolls to its focused input, and lets a button take a tap while the keyboard is open. */
export function KeyboardAwareScrollView(props: Omit<ScrollViewProps, 'onLayout'>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const handleLayout = useScrollToFocusedInput(() => scrollViewRef.current);
  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={handleLayout}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
