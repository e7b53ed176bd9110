import { TextInput } from '@mantine/core';
import { api } from '../../../api';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { useSession } from '../../../lib/session';
import { useT } from './locale';

export function NameForm(): React.JSX.Element {
  const t = useT();
  const form = useApiForm({
    endpoint: api.editMe,
    values: { name: useSession().staff.name },
    request: body => ({ body }),
  });
  return (
    <Form form={form}>
      <TextInput
        data-autofocus
        label={t('common.name')}
        autoComplete="name"
        {...form.getInputProps('name')}
      />
    </Form>
  );
}
