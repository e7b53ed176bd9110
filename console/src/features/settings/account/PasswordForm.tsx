import { LIMITS } from '@callmark/contract';
import { api } from '../../../api';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { PasswordField } from '../../../components/inputs/PasswordField';
import { useSession } from '../../../lib/session';
import { useT } from './locale';

export function PasswordForm(): React.JSX.Element {
  const t = useT();
  const form = useApiForm({
    endpoint: api.changePassword,
    values: { current: '', password: '' },
    labels: { current: t('password.current'), password: t('password.next') },
    request: body => ({ body }),
    done: t('password.changed'),
  });
  return (
    <Form form={form} submitLabel={t('password.change')}>
      {/* Tells a password manager which account this is. */}
      <input
        hidden
        readOnly
        autoComplete="username"
        value={useSession().staff.email}
      />
      <PasswordField
        data-autofocus
        autoComplete="current-password"
        {...form.getInputProps('current')}
      />
      <PasswordField
        autoComplete="new-password"
        description={t('password.nextHint', { count: LIMITS.passwordMin })}
        {...form.getInputProps('password')}
      />
    </Form>
  );
}
