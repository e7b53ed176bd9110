import { TextInput, type TextInputProps } from '@mantine/core';
import { useT } from './locale';

export function AuthenticatorCodeInput(
  props: TextInputProps,
): React.JSX.Element {
  const t = useT();
  return (
    <TextInput
      label={t('code')}
      description={t('codeHint')}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
