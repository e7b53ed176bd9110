import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import type { Glyph } from '../../components/text/Icon';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectThemeChoice } from '../../redux/selectors/preferences';
import { THEME_CHOICES, type ThemeChoice } from '../../themes/theme';
import { ChoiceRow } from './ChoiceRow';

const ICONS: Record<ThemeChoice, Glyph> = {
  system: SunMoon,
  light: Sun,
  dark: Moon,
};

export function ThemeRow(): React.JSX.Element {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const theme = useAppSelector(selectThemeChoice);
  return (
    <ChoiceRow
      icon={ICONS[theme]}
      title={t('profile.theme.title')}
      choices={THEME_CHOICES.map(value => ({
        value,
        label: t(`profile.theme.${value}`),
        icon: ICONS[value],
      }))}
      value={theme}
      onChoose={preferences.setTheme}
    />
  );
}
