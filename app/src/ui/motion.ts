import { useEffect } from 'react';
import { AccessibilityInfo, Animated, Easing, useAnimatedValue } from 'react-native';

const durationMs = 280;

/** Moves `value` to `toValue`, at once where the user has asked for reduced motion. */
export async function animateValue(value: Animated.Value, toValue: number): Promise<void> {
  const isReduced = await AccessibilityInfo.isReduceMotionEnabled();
  await new Promise((resolve) => {
    Animated.timing(value, {
      toValue,
      duration: isReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start(resolve);
  });
}

/** A value that starts at `initialValue` and follows `targetValue`. */
export function useAnimatedTarget(targetValue: number, initialValue = 0): Animated.Value {
  const value = useAnimatedValue(initialValue);
  useEffect(() => void animateValue(value, targetValue), [value, targetValue]);
  return value;
}
