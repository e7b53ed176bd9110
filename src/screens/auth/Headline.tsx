import { StyleSheet, View } from 'react-native';
import { Mark } from '../../components/badges/Mark';
import { Stack } from '../../components/layout/Stack';
import { type Glyph, Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { radius, space } from '../../themes/metrics';
import type { Tone } from '../../themes/palettes';
import { useTheme } from '../../themes/theme';

interface HeadlineProps {
  title: string;
  message: string;
  /** Shown instead of the logo. */
  icon?: Glyph;
  tone?: Tone;
  /** Leaves more room for a form. */
  small?: boolean;
}

export function Headline({
  title,
  message,
  icon,
  tone = 'accent',
  small,
}: HeadlineProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <Stack gap="sm" style={!small && styles.headline}>
      <View style={styles.symbol}>
        {icon ? (
          <View
            style={[styles.disc, { backgroundColor: colors[`${tone}Tint`] }]}
          >
            <Icon glyph={icon} size={48} color={tone} />
          </View>
        ) : (
          <Mark size={small ? 56 : 80} />
        )}
      </View>
      <Text
        role="heading"
        variant="display"
        maxFontSizeMultiplier={1.2}
        centered
      >
        {title}
      </Text>
      <Text color="muted" centered>
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  headline: { paddingBottom: space.sm },
  symbol: { alignItems: 'center', marginBottom: space.sm },
  disc: {
    padding: space.xl,
    marginBottom: space.sm,
    borderRadius: radius.pill,
  },
});
