import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../themes/metrics';
import type { Tone } from '../../themes/palettes';
import { useTheme } from '../../themes/theme';
import { type Glyph, Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: Glyph;
}

export function StatusPill({
  label,
  tone,
  icon,
}: StatusPillProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <View style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }]}>
        {icon && <Icon glyph={icon} size={14} color={tone} />}
        <Text variant="caption" color={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
});
