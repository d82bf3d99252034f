import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from './theme';

/** Shrinks the app above the keyboard. Android needs this too, since it draws edge to edge. */
export function KeyboardAvoidingRoot({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Every screen ends with the bottom inset, which the keyboard may cover.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.root}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
