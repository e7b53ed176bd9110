import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';
import { type TextVariant, typography } from '../../themes/metrics';
import type { Palette } from '../../themes/palettes';
import { useTheme } from '../../themes/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  centered?: boolean;
  /** Takes the rest of a row, and wraps in it. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  grow,
  style,
  ...props
}: TextProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        centered && styles.centered,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  grow: { flex: 1 },
});
