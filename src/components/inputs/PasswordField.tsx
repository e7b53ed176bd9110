import { LIMITS } from '@callmark/contract';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface PasswordFieldProps extends TextFieldProps {
  /** One that is being chosen: the field states the rule, and a password manager may suggest one. */
  isNew?: boolean;
}

export function PasswordField({
  isNew,
  ...field
}: PasswordFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const least = LIMITS.passwordMin;
  return (
    <TextField
      icon={Lock}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      passwordRules={isNew ? `minlength: ${least};` : undefined}
      hint={isNew ? t('auth.passwordRule', { least }) : undefined}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          color="muted"
          label={t(shown ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
