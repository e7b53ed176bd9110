import { type Staff, STAFF_ROLES } from '@callmark/contract';
import { Radio, Select, Stack, TextInput } from '@mantine/core';
import { api } from '../../../api';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { LANGUAGE_OPTIONS } from '../../../lib/languages';
import { useSession } from '../../../lib/session';
import { toastDone } from '../../../lib/toast';
import { EventPicker } from './EventPicker';
import { useAnnounceInvitation } from './invitation';
import { useT } from './locale';
import { StaffAccess } from './StaffAccess';

export function StaffForm({ member }: { member?: Staff }): React.JSX.Element {
  const t = useT();
  const me = useSession().staff;
  const announceInvitation = useAnnounceInvitation();
  const {
    id,
    name = '',
    email = '',
    role = 'booker',
    eventIds = [],
    language = me.language,
  } = member ?? {};
  const form = useApiForm({
    endpoint: member ? api.editStaff : api.addStaff,
    seen: member?.updatedAt,
    values: { name, email, role, eventIds, language },
    labels: {
      name: t('common.name'),
      email: t('common.email'),
      role: t('role'),
      eventIds: t('events'),
      language: t('language'),
    },
    show: {
      role: value => t(`common.roles.${value}`),
      eventIds: ids => t('eventCount', { count: ids.length }),
    },
    request: values => ({
      params: { id },
      body: {
        ...values,
        eventIds: values.role === 'supervisor' ? values.eventIds : [],
      },
    }),
    onSaved: saved =>
      member ? toastDone(t('common.saved')) : announceInvitation(saved),
  });

  return (
    <Form form={form} submitLabel={member ? undefined : t('send')}>
      <TextInput
        data-autofocus
        autoComplete="off"
        {...form.getInputProps('name')}
      />
      <TextInput
        type="email"
        autoComplete="off"
        {...form.getInputProps('email')}
      />
      <Select data={LANGUAGE_OPTIONS} {...form.getInputProps('language')} />
      <Radio.Group {...form.getInputProps('role')}>
        <Stack gap="sm" mt={4}>
          {STAFF_ROLES.map(value => (
            <Radio
              key={value}
              value={value}
              label={t(`common.roles.${value}`)}
              description={t(`roles.${value}`)}
            />
          ))}
        </Stack>
      </Radio.Group>
      {form.values.role === 'supervisor' && (
        <EventPicker
          description={t('eventsHint')}
          {...form.getInputProps('eventIds')}
        />
      )}
      {member && member.id !== me.id && <StaffAccess member={member} />}
    </Form>
  );
}
