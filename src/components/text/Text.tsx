import { use } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { MAX_SCALE, type TextVariant, typography } from '../../themes/metrics';
import type { Palette } from '../../themes/palettes';
import { TextScalingContext } from '../../themes/text-scaling';
import { useTheme } from '../../themes/theme';

/** Large type grows less than the body, but stays the larger. */
const LESSER_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.6,
};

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
  const { Text: NativeText } = use(TextScalingContext);
  return (
    <NativeText
      maxFontSizeMultiplier={LESSER_SCALES[variant] ?? MAX_SCALE}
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
