import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/IconButton';
import { KeyboardAwareScrollView } from '../ui/KeyboardAwareScrollView';
import { Column, layoutStyles, Row } from '../ui/layout';
import { useIsSheetOpen } from '../ui/Sheet';
import { maxTitleScale, Text } from '../ui/Text';
import { createStyles, spacing } from '../ui/theme';
import { Toast } from '../ui/Toast';
import { useScreenReaderFocus } from '../ui/useScreenReaderFocus';
import { useIsFocused, useNavigation } from './navigation';

/** An open sheet shows the toast itself. */
export function ScreenToast() {
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  return isFocused && !isSheetOpen ? <Toast /> : null;
}

interface ScreenProps {
  title: string;
  /** Follows the title, in smaller type. */
  subtitle?: string;
  /**
   * - `pushed`: has a back button.
   * - `modal`: has a close button.
   * - `tab`: has a large title and sits above the tab bar.
   * - `root`: has a large title and nothing below it.
   */
  kind?: 'pushed' | 'modal' | 'tab' | 'root';
  /** Replaces going back in the stack. */
  onBack?: () => void;
  /** Controls at the right of the title. */
  actions?: ReactNode;
  /** The main action, which stays within the thumb's reach and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  kind = 'pushed',
  onBack,
  actions,
  footer,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { goBack } = useNavigation();
  const titleRef = useScreenReaderFocus(useIsFocused());
  const hasLargeTitle = kind === 'tab' || kind === 'root';

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: kind === 'tab' ? 0 : insets.bottom },
      ]}
    >
      <Row gap="xs" style={[styles.header, hasLargeTitle && styles.largeHeader]}>
        {kind === 'pushed' && (
          <IconButton icon={ChevronLeft} label="Back" onPress={onBack ?? goBack} />
        )}
        {kind === 'modal' && <IconButton icon={X} label="Close" onPress={onBack ?? goBack} />}
        <Text
          ref={titleRef}
          role="heading"
          variant={hasLargeTitle ? 'title' : 'strong'}
          numberOfLines={hasLargeTitle ? 1 : 2}
          adjustsFontSizeToFit={hasLargeTitle}
          maxFontSizeMultiplier={maxTitleScale}
          style={layoutStyles.fill}
        >
          {title}
          {subtitle !== undefined && (
            <Text
              variant="caption"
              color="muted"
              maxFontSizeMultiplier={maxTitleScale}
            >{` · ${subtitle}`}</Text>
          )}
        </Text>
        {actions}
      </Row>
      <Column fills>{children}</Column>
      <ScreenToast />
      {Boolean(footer) && (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      )}
    </View>
  );
}

/** The body of a screen that is not a list. */
export function ScrollBody({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView contentContainerStyle={styles.body}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: 56, paddingLeft: spacing.xs, paddingRight: spacing.sm },
  largeHeader: { paddingLeft: spacing.lg },
  body: { flexGrow: 1, gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
