import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, TARGET } from '../../themes/metrics';
import type { Palette } from '../../themes/palettes';
import { useTheme } from '../../themes/theme';
import { type Glyph, Icon } from '../text/Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  color?: keyof Palette;
  fill?: keyof Palette;
  /** Over a picture, which may be as dark or light as the fill. */
  ringed?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** A badge, positioned over the icon. */
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  fill,
  ringed,
  busy,
  disabled,
  children,
}: IconButtonProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        ringed && [styles.ring, { borderColor: colors.text }],
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.muted} />
      ) : (
        <Icon glyph={icon} size={22} color={disabled ? 'muted' : color} />
      )}
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  ring: { borderWidth: 2 },
});
