import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout';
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
      {/* An absolutely positioned child, such as the toast, would ignore its parent's padding. */}
      <Column fills>{children}</Column>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
