import { atom, useAtom, useAtomValue, useSetAtom } from 'jotai';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { Animated, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { Column, layoutStyles, Row } from './layout';
import { useAnimatedTarget } from './motion';
import { maxTitleScale, Text } from './Text';
import { createStyles, overlayColors, radii, spacing } from './theme';
import { Toast } from './Toast';
import { useBackButton } from './useBackButton';
import { useScreenReaderFocus } from './useScreenReaderFocus';

interface SheetContent {
  title: string;
  body: ReactNode;
}

const sheetAtom = atom<SheetContent | null>(null);

/** One sheet is open at a time: showing another replaces it. */
export function useSheet() {
  const setSheet = useSetAtom(sheetAtom);
  return useMemo(
    () => ({
      showSheet: (title: string, body: ReactNode) => {
        Keyboard.dismiss();
        setSheet({ title, body });
      },
      closeSheet: () => setSheet(null),
    }),
    [setSheet],
  );
}

export function useIsSheetOpen(): boolean {
  return useAtomValue(sheetAtom) !== null;
}

function SheetTitle({ title }: { title: string }) {
  const titleRef = useScreenReaderFocus(true);
  return (
    <Text
      ref={titleRef}
      role="heading"
      variant="heading"
      maxFontSizeMultiplier={maxTitleScale}
      style={layoutStyles.fill}
    >
      {title}
    </Text>
  );
}

function Sheet({ title, body, onClose }: SheetContent & { onClose: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useAnimatedTarget(1);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [80, 0] });
  useBackButton(true, onClose);

  return (
    <Animated.View style={[styles.backdrop, { opacity: progress, paddingTop: insets.top }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.dismissArea} />
      <Toast />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
      >
        <Row style={styles.header}>
          <SheetTitle key={title} title={title} />
          <IconButton icon={X} label="Close" onPress={onClose} />
        </Row>
        <KeyboardAwareScrollView key={title} contentContainerStyle={styles.body}>
          {body}
        </KeyboardAwareScrollView>
      </Animated.View>
    </Animated.View>
  );
}

/** Draws the sheet over `children`, not in a native modal: iOS cannot swap two of those at once. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheet, setSheet] = useAtom(sheetAtom);
  return (
    <Column fills>
      <View collapsable={false} aria-hidden={sheet !== null} style={layoutStyles.fill}>
        {children}
      </View>
      {sheet && <Sheet {...sheet} onClose={() => setSheet(null)} />}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: overlayColors.backdrop },
  dismissArea: { flexGrow: 1, minHeight: spacing.xl },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.md },
  body: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
}));
