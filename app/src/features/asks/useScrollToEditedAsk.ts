import type { Ask } from '@pov/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';

/** Returns a card's `onReasonFocus`, which brings the card's reason box above the keyboard. */
export function useScrollToEditedAsk(
  listRef: RefObject<FlashListRef<Ask> | null>,
): (ask: Ask) => void {
  const editedAskRef = useRef<Ask>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const item = editedAskRef.current;
      if (item) listRef.current?.scrollToItem({ item, viewPosition: 1, animated: true });
      editedAskRef.current = null;
    });
    return () => subscription.remove();
  }, [listRef]);

  return useCallback((ask) => {
    editedAskRef.current = ask;
  }, []);
}
