import { api } from '../../../api';
import { Notice } from '../../../components/feedback/Notice';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { PasswordField } from '../../../components/inputs/PasswordField';
import { useSession } from '../../../lib/session';
import { useT } from './locale';

export function RemoveAuthenticatorForm(): React.JSX.Element {
  const t = useT();
  const { agency } = useSession();
  const form = useApiForm({
    endpoint: api.removeAuthenticator,
    values: { password: '' },
    request: body => ({ body }),
    done: t('authenticator.removed'),
  });
  return (
    <Form form={form} submitLabel={t('authenticator.remove')} danger>
      {agency.requireAuthenticator && (
        <Notice tone="warning">{t('authenticator.required')}</Notice>
      )}
      <PasswordField
        data-autofocus
        label={t('password.current')}
        autoComplete="current-password"
        {...form.getInputProps('password')}
      />
    </Form>
  );
}
