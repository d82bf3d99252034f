import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { minTouchSize } from './theme';

interface TouchableRowProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** Large enough for a thumb, and dimmed while pressed. A screen reader reads the text inside it. */
export function TouchableRow({ role = 'button', onPress, style, ...props }: TouchableRowProps) {
  return (
    <Pressable
      role={role}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

export interface TouchableProps extends TouchableRowProps {
  /** What a screen reader says. It must contain any text that the control shows. */
  label: string;
}

/** The base of every button. */
export function Touchable({ label, ...props }: TouchableProps) {
  return <TouchableRow aria-label={label} {...props} />;
}

const styles = StyleSheet.create({
  target: { minHeight: minTouchSize, minWidth: minTouchSize, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
