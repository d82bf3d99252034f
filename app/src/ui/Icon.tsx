import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: Metro would bundle the whole index. */
export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
}

/** Memoized, since each of a glyph's paths is a native view. */
export const Icon = memo(function Icon({ source: Glyph, size = 20, color = 'text' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
});
