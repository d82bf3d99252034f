import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './Icon';
import type { ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconSource;
  color?: ColorName;
}

export function IconButton({ icon, color, style, ...props }: IconButtonProps) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon source={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
