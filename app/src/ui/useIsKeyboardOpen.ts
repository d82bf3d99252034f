import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// The events that `KeyboardAvoidingView` follows. Android has no "will" events.
const showEvent = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const hideEvent = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

export function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(showEvent, () => setIsOpen(true)),
      Keyboard.addListener(hideEvent, () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}
