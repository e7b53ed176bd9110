import { LANGUAGES } from '@callmark/contract';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectLanguageChoice } from '../../redux/selectors/preferences';
import { ChoiceRow } from './ChoiceRow';

/** Each language is named in itself, so that its speakers can find it from any other. */
export function LanguageRow(): React.JSX.Element {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const language = useAppSelector(selectLanguageChoice);
  return (
    <ChoiceRow
      icon={Languages}
      title={t('profile.language.title')}
      choices={[
        { value: 'system', label: t('profile.language.system') },
        ...LANGUAGES.map(value => ({
          value,
          label: t('profile.language.ownName', { lng: value }),
        })),
      ]}
      value={language}
      onChoose={preferences.setLanguage}
    />
  );
}
