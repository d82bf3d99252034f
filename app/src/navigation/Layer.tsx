import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FocusContext, useIsFocused } from './navigation';

interface LayerProps {
  isActive: boolean;
  /** Keeps an inactive layer drawn, for a gesture that uncovers it. */
  staysVisible?: boolean;
  testID?: string;
  children: ReactNode;
}

/** An inactive layer keeps its state and scroll position, and is hidden from screen readers. */
export function Layer({ isActive, staysVisible, testID, children }: LayerProps) {
  const isParentFocused = useIsFocused();
  return (
    <View
      // A flattened view would detach and reattach its native children when `aria-hidden` changes.
      collapsable={false}
      aria-hidden={!isActive}
      testID={testID}
      style={[StyleSheet.absoluteFill, !isActive && !staysVisible && styles.hidden]}
    >
      <FocusContext value={isParentFocused && isActive}>{children}</FocusContext>
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
