import { atom, useAtom, useSetAtom } from 'jotai';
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

export function ToastHost() {
  const styles = useStyles();
  const [toast, setToast] = useAtom(toastAtom);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), displayMs);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (!toast) return null;
  return (
    <View style={styles.toast}>
      <Text role="alert" variant="label" color="background" isCentered>
        {toast.message}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    pointerEvents: 'none',
    alignSelf: 'center',
    maxWidth: '90%',
    // Clears the tab bar or a screen's main button, and the home bar below it.
    bottom: 120,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
}));
