import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import {
  TextField,
  type TextFieldProps,
} from '../../components/inputs/TextField';

export function EmailField(
  field: Omit<TextFieldProps, 'label'>,
): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      icon={Mail}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      {...field}
    />
  );
}
