import { use } from 'react';
import {
  PixelRatio,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useColorStyles } from '../../themes/color-styles';
import { MAX_SCALE, type TextVariant, typography } from '../../themes/metrics';
import type { Palette } from '../../themes/palettes';
import { MaxScaleContext, TextScalingContext } from '../../themes/text-scaling';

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
  numberOfLines,
  maxFontSizeMultiplier,
  ...props
}: TextProps): React.JSX.Element {
  const { inks } = useColorStyles();
  const { Text: NativeText, scale } = use(TextScalingContext);
  const maxScale = Math.min(
    maxFontSizeMultiplier ?? LESSER_SCALES[variant] ?? MAX_SCALE,
    use(MaxScaleContext),
  );
  // Larger words get more lines, so that they are cut off no sooner.
  const lines =
    numberOfLines && numberOfLines > 1
      ? Math.max(
          numberOfLines,
          Math.floor(
            numberOfLines *
              Math.min(PixelRatio.getFontScale() * scale, maxScale),
          ),
        )
      : numberOfLines;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      numberOfLines={lines}
      {...props}
      style={[
        styles.text,
        variants[variant],
        inks[color],
        centered && styles.centered,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  grow: { flex: 1 },
});
