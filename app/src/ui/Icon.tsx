import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: Metro would bundle the whole index. */
export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
}

export function Icon({ source: Glyph, size = 20, color = 'text' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
