import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import { useT } from '../locale';

export function PasswordField(props: PasswordInputProps): React.JSX.Element {
  const t = useT();
  return (
    <PasswordInput
      visibilityToggleButtonProps={{
        'aria-label': t('showPassword'),
        tabIndex: 0,
      }}
      {...props}
    />
  );
}
