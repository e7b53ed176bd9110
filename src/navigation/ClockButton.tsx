import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tappable } from '../components/buttons/Tappable';
import { Icon } from '../components/text/Icon';
import { Text } from '../components/text/Text';
import { useAgenda } from '../hooks/useAgenda';
import { directionAt } from '../redux/selectors/stage';
import { radius } from '../themes/metrics';
import { useTheme } from '../themes/theme';

const LOOKS = {
  in: { icon: LogIn, fill: 'accentFill', ink: 'onAccent' },
  out: { icon: LogOut, fill: 'text', ink: 'page' },
  idle: { icon: MapPin, fill: 'control', ink: 'text' },
  none: { icon: Plus, fill: 'control', ink: 'text' },
} as const;

/** The tab bar's raised button: it checks in, checks out, opens the next shift, or leads to open ones. */
export const ClockButton = memo(function ClockButtonView(): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { next } = useAgenda();
  const direction = next && directionAt(next.stage);
  const state = next ? (direction ?? 'idle') : 'none';
  const { icon, fill, ink } = LOOKS[state];

  function open(): void {
    if (!next) {
      navigation.navigate('Home', { screen: 'Open' });
    } else if (direction) {
      navigation.navigate('Clock', { shiftId: next.shift.id, direction });
    } else {
      navigation.navigate('Shift', { id: next.shift.id });
    }
  }

  return (
    <Tappable
      aria-label={t(`attendance.button.${state}`, { title: next?.shift.title })}
      style={[styles.button, { backgroundColor: colors[fill] }]}
      onPress={open}
    >
      <Icon glyph={icon} color={ink} />
      <Text variant="caption" color={ink} maxFontSizeMultiplier={1}>
        {t(`attendance.${state}.short`)}
      </Text>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
