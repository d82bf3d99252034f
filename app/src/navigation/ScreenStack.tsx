import { useAtomValue } from 'jotai';
import { useMemo, type ReactNode } from 'react';
import {
  Animated,
  PanResponder,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { layoutStyles } from '../ui/layout';
import { animateValue, useAnimatedTarget } from '../ui/motion';
import { spacing } from '../ui/theme';
import { useBackButton } from '../ui/useBackButton';
import { Layer } from './Layer';
import { activeTabAtom, stackAtom, useNavigation } from './navigation';
import type { Screens } from './routes';
import { RouteScreen } from './RouteScreen';

const edgeWidth = 28;
const swipeStartDistance = 8;
const dismissVelocity = 0.5;

/** Slides in from the right. On iOS, a swipe from the left edge dismisses it. */
function SlidingScreen({ children }: { children: ReactNode }) {
  const { goBack } = useNavigation();
  const { width } = useWindowDimensions();
  const translateX = useAnimatedTarget(0, width);

  const edgeSwipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { moveX, dx, dy }) =>
          Platform.OS === 'ios' &&
          moveX - dx < edgeWidth &&
          dx > Math.max(swipeStartDistance, Math.abs(dy)),
        onPanResponderMove: (_, { dx }) => translateX.setValue(Math.max(0, dx)),
        onPanResponderRelease: (_, { dx, vx }) => {
          if (dx > width / 3 || vx > dismissVelocity)
            void animateValue(translateX, width).then(goBack);
          else void animateValue(translateX, 0);
        },
        onPanResponderTerminate: () => void animateValue(translateX, 0),
      }),
    [goBack, translateX, width],
  );

  return (
    <Animated.View
      onAccessibilityEscape={goBack}
      style={[layoutStyles.fill, { transform: [{ translateX }] }]}
      {...edgeSwipe.panHandlers}
    >
      {children}
      {/* Keeps the edge's touches from a native pager, whose own gesture would cancel the swipe. */}
      {Platform.OS === 'ios' && <View collapsable={false} style={styles.edge} />}
    </Animated.View>
  );
}

/** Draws the stack's screens over `children`, which are the tabs. */
export function ScreenStack({ screens, children }: { screens: Screens; children: ReactNode }) {
  const stack = useAtomValue(stackAtom);
  const activeTab = useAtomValue(activeTabAtom);
  const { goBack, openScreen } = useNavigation();
  useBackButton(stack.length > 0, goBack);
  useBackButton(stack.length === 0 && activeTab !== 'feed', () => openScreen({ name: 'feed' }));

  return (
    <View style={styles.stack}>
      <Layer isActive={stack.length === 0} staysVisible={stack.length === 1}>
        {children}
      </Layer>
      {stack.map((route, index) => (
        <Layer
          key={`${index}:${JSON.stringify(route)}`}
          testID={`route:${route.name}`}
          isActive={index === stack.length - 1}
          staysVisible={index === stack.length - 2}
        >
          <SlidingScreen>
            <RouteScreen screens={screens} {...route} />
          </SlidingScreen>
        </Layer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, overflow: 'hidden' },
  // No wider than the screens' margin, so that it covers no content.
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: spacing.md },
});
