import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Palette } from '../../themes/palettes';
import { useTheme } from '../../themes/theme';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: keyof Palette;
  marginTop?: number;
}

/** Decoration: the text or label beside it carries the meaning. */
export const Icon = memo(function IconView({
  glyph: Drawing,
  size = 20,
  color = 'muted',
  marginTop,
}: IconProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <Drawing
      size={size}
      color={colors[color]}
      strokeWidth={size > 28 ? 1.5 : 2}
      style={marginTop ? [styles.icon, { marginTop }] : styles.icon}
    />
  );
});

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
