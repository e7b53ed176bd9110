import { type Language, LANGUAGES } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { selectLanguage } from '../redux/selectors/preferences';
import { useAppSelector } from './useAppSelector';
import { useServices } from './useServices';

interface LanguageChoices {
  title: string;
  choices: { value: Language; label: string }[];
  value: Language;
  onChoose: (language: Language) => void;
}

/** Each language is named in itself, so that its speakers can find it from any other. */
export function useLanguageChoices(): LanguageChoices {
  const { t } = useTranslation();
  return {
    title: t('profile.language.title'),
    choices: LANGUAGES.map(value => ({
      value,
      label: t('profile.language.ownName', { lng: value }),
    })),
    value: useAppSelector(selectLanguage),
    onChoose: useServices().preferences.setLanguage,
  };
}
