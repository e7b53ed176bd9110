import type { StaffAccount } from '@callmark/contract';
import { Radio, Stack, TextInput } from '@mantine/core';
import { api } from '../../api';
import { AuthenticatorCodeInput } from '../../components/authenticator/AuthenticatorCodeInput';
import { useApiForm } from '../../components/forms/api-form';
import { StepForm } from '../../components/forms/StepForm';
import { PasswordField } from '../../components/inputs/PasswordField';
import { useAsked } from './asked';
import { useT } from './locale';

interface SignInFormProps {
  /** The account whose session ended, which alone may go back to its page. */
  returning?: StaffAccount;
}

export function SignInForm({ returning }: SignInFormProps): React.JSX.Element {
  const t = useT();
  const form = useApiForm({
    endpoint: api.login,
    values: {
      email: returning?.staff.email ?? '',
      password: '',
      agency: returning?.agency.slug ?? '',
      totp: '',
    },
    labels: {
      email: t('common.email'),
      password: t('password'),
      agency: t('agency'),
    },
    request: values => ({
      body: { ...values, agency: values.agency || undefined },
    }),
  });
  form.watch('email', () => form.setFieldValue('agency', ''));
  const agencies = useAsked('choose_agency', form.failure)?.agencies;
  const isAskedForCode = Boolean(useAsked('totp_required', form.failure));

  return (
    <StepForm form={form} submitLabel={t('signIn')}>
      <TextInput
        type="email"
        autoComplete="username"
        autoFocus={!returning}
        readOnly={Boolean(returning)}
        {...form.getInputProps('email')}
      />
      <PasswordField
        autoComplete="current-password"
        data-autofocus
        {...form.getInputProps('password')}
      />
      {agencies && (
        <Radio.Group {...form.getInputProps('agency')}>
          <Stack gap="sm" mt={4}>
            {agencies.map(({ slug, name }, index) => (
              <Radio
                key={slug}
                value={slug}
                label={name}
                autoFocus={index === 0}
              />
            ))}
          </Stack>
        </Radio.Group>
      )}
      {(isAskedForCode || returning?.staff.hasAuthenticator) && (
        <AuthenticatorCodeInput
          autoFocus={isAskedForCode}
          {...form.getInputProps('totp')}
        />
      )}
    </StepForm>
  );
}
