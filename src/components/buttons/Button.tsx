import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { radius, space, TARGET } from '../../themes/metrics';
import type { Palette } from '../../themes/palettes';
import { useTheme } from '../../themes/theme';
import { type Glyph, Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Tappable } from './Tappable';

interface Look {
  fill?: keyof Palette;
  ink: keyof Palette;
}

const LOOKS = {
  primary: { fill: 'accentFill', ink: 'onAccent' },
  tinted: { fill: 'accentTint', ink: 'accent' },
  secondary: { fill: 'control', ink: 'text' },
  danger: { fill: 'dangerTint', ink: 'danger' },
  quiet: { ink: 'accent' },
} satisfies Record<string, Look>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: Glyph;
  /** For use inside a card or a row. */
  small?: boolean;
  /** Shares a row's spare width. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, when the label alone is not enough. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  small,
  grow,
  busy,
  disabled,
  spokenLabel,
}: ButtonProps): React.JSX.Element {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const look: Look = LOOKS[variant];
  const { fill, ink }: Look = disabled
    ? { fill: look.fill && 'mutedTint', ink: 'muted' }
    : look;
  return (
    <Tappable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        small && styles.small,
        isCompact && styles.compact,
        grow && styles.grow,
        fill && { backgroundColor: colors[fill] },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && !isCompact && <Icon glyph={icon} size={18} color={ink} />
      )}
      <Text variant={small ? 'label' : 'strong'} color={ink} centered>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  small: { minHeight: TARGET, minWidth: 88, paddingHorizontal: space.lg },
  compact: { paddingHorizontal: space.lg },
  grow: { flexGrow: 1 },
});
