import { useEffect, useEffectEvent } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** Room below the input for its error, hint or suggestions. */
const bottomClearance = 96;

function scrollToFocusedInput(scrollView: ScrollView | null | undefined): void {
  if (!scrollView || !Keyboard.isVisible()) return;
  const viewport = scrollView.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput() as typeof viewport;
  if (!input || !viewport?.contains(input)) return;

  const inputRect = input.getBoundingClientRect();
  const viewportRect = viewport.getBoundingClientRect();
  // In a short viewport, the top of the input takes priority over the clearance.
  const distance = Math.min(
    inputRect.bottom + bottomClearance - viewportRect.bottom,
    inputRect.top - viewportRect.top,
  );
  if (distance > 0) scrollView.scrollTo({ y: viewport.scrollTop + distance });
}

/**
 * Keeps a focused input above the keyboard. Returns the scroll view's `onLayout`: iOS shrinks the
 * view before `keyboardDidShow`, and Android after it.
 */
export function useScrollToFocusedInput(
  getScrollView: () => ScrollView | null | undefined,
): () => void {
  const handleLayout = () => scrollToFocusedInput(getScrollView());
  const handleKeyboardShow = useEffectEvent(handleLayout);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);
  return handleLayout;
}
