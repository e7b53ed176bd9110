import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import type { Palette } from '../../themes/palettes';
import { useTheme } from '../../themes/theme';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: keyof Palette;
}

/** Decoration: the text or label beside it carries the meaning. */
export const Icon = memo(function IconView({
  glyph: Drawing,
  size = 20,
  color = 'muted',
}: IconProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Drawing
        size={size}
        color={colors[color]}
        strokeWidth={size > 28 ? 1.5 : 2}
      />
    </View>
  );
});
