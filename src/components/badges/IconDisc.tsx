import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { radius, TARGET } from '../../themes/metrics';
import type { Tone } from '../../themes/palettes';
import { useTheme } from '../../themes/theme';
import { type Glyph, Icon } from '../text/Icon';

interface IconDiscProps {
  icon: Glyph;
  tone: Tone;
  /** Shows the disc even in the compact layout. */
  steady?: boolean;
}

export function IconDisc({
  icon,
  tone,
  steady,
}: IconDiscProps): React.JSX.Element | null {
  const { colors } = useTheme();
  return useIsCompact() && !steady ? null : (
    <View style={[styles.disc, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon glyph={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
