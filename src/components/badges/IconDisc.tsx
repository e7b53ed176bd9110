import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/useCramped';
import { radius, TARGET } from '../../themes/metrics';
import type { Tone } from '../../themes/palettes';
import { useTheme } from '../../themes/theme';
import { type Glyph, Icon } from '../text/Icon';

interface IconDiscProps {
  icon: Glyph;
  tone: Tone;
  /** Stays even where the words need its room. */
  steady?: boolean;
}

export function IconDisc({
  icon,
  tone,
  steady,
}: IconDiscProps): React.JSX.Element | null {
  const { colors } = useTheme();
  return useCramped() && !steady ? null : (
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
