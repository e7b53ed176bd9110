import { LIMITS } from '@callmark/contract';
import { TextInput } from '@mantine/core';
import { api } from '../../api';
import { AuthenticatorCodeInput } from '../../components/authenticator/AuthenticatorCodeInput';
import { useApiForm } from '../../components/forms/api-form';
import { StepForm } from '../../components/forms/StepForm';
import { PasswordField } from '../../components/inputs/PasswordField';
import { restart } from '../../lib/session';
import { useAsked } from './asked';
import { useT } from './locale';

interface NewPasswordFormProps {
  email?: string;
  code?: string;
  submitLabel: string;
}

/** Trades the code of an invitation or a reset for a password, and signs in. */
export function NewPasswordForm({
  email = '',
  code = '',
  submitLabel,
}: NewPasswordFormProps): React.JSX.Element {
  const t = useT();
  const form = useApiForm({
    endpoint: api.setPassword,
    values: { email, code, password: '', totp: '' },
    labels: {
      email: t('common.email'),
      code: t('code.label'),
      password: t('code.password'),
    },
    request: body => ({ body }),
    onSaved: restart,
  });
  const isAskedForCode = useAsked('totp_required', form.failure);

  return (
    <StepForm form={form} submitLabel={submitLabel}>
      <TextInput
        type="email"
        autoComplete="username"
        autoFocus={!email}
        {...form.getInputProps('email')}
      />
      <TextInput
        autoComplete="one-time-code"
        autoCapitalize="characters"
        spellCheck={false}
        autoFocus={Boolean(email) && !code}
        {...form.getInputProps('code')}
      />
      <PasswordField
        autoComplete="new-password"
        autoFocus={Boolean(code)}
        description={t('code.passwordHint', { count: LIMITS.passwordMin })}
        {...form.getInputProps('password')}
      />
      {isAskedForCode && (
        <AuthenticatorCodeInput autoFocus {...form.getInputProps('totp')} />
      )}
    </StepForm>
  );
}
