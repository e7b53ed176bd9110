import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tappable } from '../components/buttons/Tappable';
import { Icon } from '../components/text/Icon';
import { radius } from '../themes/metrics';
import { useTheme } from '../themes/theme';

/** The tab bar's raised button. */
export function ClockButton(): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Tappable
      aria-label={t('common.tabs.Shifts')}
      style={[styles.button, { backgroundColor: colors.control }]}
      onPress={() => navigation.navigate('Home', { screen: 'Shifts' })}
    >
      <Icon glyph={MapPin} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
