import Languages from 'lucide-react-native/icons/languages';
import { useLanguageChoices } from '../../hooks/useLanguageChoices';
import { ChoiceRow } from './ChoiceRow';

export function LanguageRow(): React.JSX.Element {
  return <ChoiceRow icon={Languages} {...useLanguageChoices()} />;
}
