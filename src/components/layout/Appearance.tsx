import { type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDevice } from '../../hooks/useDevice';
import { i18nFor } from '../../i18n/i18n';
import {
  selectLanguage,
  selectThemeChoice,
} from '../../redux/selectors/preferences';
import { ThemeContext, THEMES } from '../../themes/theme';

interface AppearanceProps {
  children: ReactNode;
}

/** Provides the chosen theme and language. */
export function Appearance({ children }: AppearanceProps): React.JSX.Element {
  const system = useColorScheme();
  const choice = useAppSelector(selectThemeChoice);
  const language = useAppSelector(selectLanguage);
  const light = (choice === 'system' ? system : choice) === 'light';
  const { setTheme } = useDevice();
  useEffect(() => setTheme(choice), [setTheme, choice]);
  return (
    <I18nextProvider i18n={i18nFor(language)}>
      <ThemeContext value={light ? THEMES.light : THEMES.dark}>
        <StatusBar barStyle={light ? 'dark-content' : 'light-content'} />
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}
