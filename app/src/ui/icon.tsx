import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

/** Import each glyph from `lucide-react-native/icons/{name}`; the package's index would bundle all of them. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({ glyph: GlyphComponent, color = 'text', size = 22 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <GlyphComponent color={colors[color]} size={size} strokeWidth={2.25} />
    </View>
  );
});
