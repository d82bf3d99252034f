import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { overlayColors, radii } from './theme';

/** White text has a contrast of at least 4.5 on each. */
const backgrounds = ['#B45309', '#0F766E', '#4338CA', '#9D174D', '#1D4ED8', '#7E22CE', '#3F6212'];

interface AvatarProps {
  /** A UUID, which picks the colour. */
  id: string;
  name: string;
  size?: number;
}

export function Avatar({ id, name, size = 36 }: AvatarProps) {
  const backgroundColor = backgrounds[parseInt(id.slice(0, 4), 16) % backgrounds.length];
  const [initial = ''] = name;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="strong"
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size * 0.42, lineHeight: size * 0.6 }]}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  initial: { color: overlayColors.text },
});
