import { StyleSheet } from 'react-native';
import { radius, space, TARGET } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { type Glyph, Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Tappable } from './Tappable';

/** On a light page, the fill alone is too faint to mark the chosen one. */
const EDGE = 2;

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: Glyph;
  /** `button` for a chip that opens a sheet. */
  role?: 'radio' | 'checkbox' | 'button';
  disabled?: boolean;
}

export function Chip({
  label,
  selected,
  onPress,
  icon,
  role = 'button',
  disabled,
}: ChipProps): React.JSX.Element {
  const { colors } = useTheme();
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.chip,
        selected
          ? { backgroundColor: colors.accentFill, borderColor: colors.accent }
          : { backgroundColor: colors.field, borderColor: colors.field },
      ]}
    >
      {icon && <Icon glyph={icon} size={16} color={ink} />}
      <Text variant="label" color={ink} centered>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TARGET,
    minWidth: 64,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg - EDGE,
    paddingVertical: space.xs - EDGE,
    borderWidth: EDGE,
    borderRadius: radius.control,
  },
});
