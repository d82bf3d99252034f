import { atom, useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createStyles, radii, spacing } from './theme';
import { useAnnouncement } from './useAnnouncement';

const displayMs = 4500;

// An object, so that showing the same message again restarts the timer.
const toastAtom = atom<{ message: string } | null>(null);
export const showToastAtom = atom(null, (_get, set, message: string) =>
  set(toastAtom, { message }),
);

export function useShowToast(): (message: string) => void {
  return useSetAtom(showToastAtom);
}

/** Announces and expires each toast once, whichever screens and sheets show it meanwhile. */
export function ToastEffects() {
  const [toast, setToast] = useAtom(toastAtom);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), displayMs);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  return null;
}

/** Takes a row of its own in a screen or a sheet, so that it covers nothing. */
export function Toast() {
  const styles = useStyles();
  const toast = useAtomValue(toastAtom);
  if (!toast) return null;
  return (
    <View style={styles.toast}>
      <Text role="alert" variant="label" color="background" isCentered maxFontSizeMultiplier={1.5}>
        {toast.message}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    marginHorizontal: spacing.md,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
}));
