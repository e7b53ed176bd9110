import type { Qualification } from '@callmark/contract';
import { Switch, TextInput } from '@mantine/core';
import { api } from '../../../api';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { useAll } from '../../../lib/list';
import { ListedRecordDrawer } from '../ListedRecordDrawer';
import { useT } from './locale';

export function QualificationDrawer(): React.JSX.Element {
  const t = useT();
  return (
    <ListedRecordDrawer
      query={useAll(api.listQualifications, {})}
      titles={{ adding: t('adding'), editing: t('editing') }}
    >
      {qualification => <QualificationForm qualification={qualification} />}
    </ListedRecordDrawer>
  );
}

function QualificationForm({
  qualification,
}: {
  qualification?: Qualification;
}): React.JSX.Element {
  const t = useT();
  const {
    id,
    updatedAt,
    name = '',
    requiredOfEveryone = false,
  } = qualification ?? {};
  const form = useApiForm({
    endpoint: id ? api.editQualification : api.createQualification,
    seen: updatedAt,
    values: { name, requiredOfEveryone },
    labels: {
      name: t('common.name'),
      requiredOfEveryone: t('requiredOfEveryone'),
    },
    request: body => ({ params: { id }, body }),
    done: t('common.saved'),
  });
  return (
    <Form form={form} submitLabel={id ? undefined : t('add')}>
      <TextInput
        data-autofocus
        description={t('nameHint')}
        {...form.getInputProps('name')}
      />
      <Switch
        description={t('requiredHint')}
        {...form.getInputProps('requiredOfEveryone', { type: 'checkbox' })}
      />
    </Form>
  );
}
