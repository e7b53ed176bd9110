import { StyleSheet, View } from 'react-native';
import { radius, TARGET } from '../../themes/metrics';
import type { Tone } from '../../themes/palettes';
import { useTheme } from '../../themes/theme';
import { type Glyph, Icon } from '../text/Icon';

interface IconDiscProps {
  icon: Glyph;
  tone: Tone;
}

export function IconDisc({ icon, tone }: IconDiscProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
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
