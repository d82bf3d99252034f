import { createContext, use, type ComponentProps } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';

export const IsInDialogContext = createContext(false);

interface ShortcutOptions {
  isEnabled?: boolean;
  /** Off by default, so that a key held down never decides a second item. */
  allowsRepeat?: boolean;
}

/** Pauses while a field has the focus, and outside a dialog while one is open. */
export function useShortcut(
  key: string,
  onPress: () => unknown,
  options: ShortcutOptions = {},
): void {
  const { isEnabled = true, allowsRepeat = false } = options;
  const isInDialog = use(IsInDialogContext);
  // Some layouts need Shift for `/` and for digits.
  useHotkeys([key, `shift+${key}`], () => onPress(), {
    enabled: isEnabled,
    useKey: true,
    preventDefault: true,
    ignoreEventWhen: (event) =>
      (event.repeat && !allowsRepeat) ||
      (!isInDialog && document.querySelector('dialog[open]') !== null),
  });
}

interface ShortcutButtonProps extends ComponentProps<'button'> {
  shortcut: string;
  /** Off by default, so that a double click or a held Enter never decides a second item. */
  allowsRepeat?: boolean;
  onPress: () => unknown;
}

/** A button that shows its key, and that the key presses. */
export function ShortcutButton({
  shortcut,
  allowsRepeat = false,
  onPress,
  children,
  ...buttonProps
}: ShortcutButtonProps) {
  useShortcut(shortcut, onPress, { isEnabled: !buttonProps.disabled, allowsRepeat });
  return (
    <button
      type="button"
      className="button"
      aria-keyshortcuts={shortcut}
      onClick={({ detail: clickCount }) => {
        if (allowsRepeat || clickCount <= 1) onPress();
      }}
      onKeyDown={(event) => {
        if (event.key === 'Enter' && event.repeat && !allowsRepeat) event.preventDefault();
      }}
      {...buttonProps}
    >
      {children}
      <kbd aria-hidden>{shortcut.toUpperCase()}</kbd>
    </button>
  );
}
