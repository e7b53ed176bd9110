import { LIMITS, type Profile } from '@callmark/contract';
import { Select, TagsInput, TextInput } from '@mantine/core';
import { api } from '../../../api';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { DayInput } from '../../../components/inputs/DayInput';
import { DecimalInput } from '../../../components/inputs/DecimalInput';
import { FieldRow } from '../../../components/layout/FieldRow';
import { Section } from '../../../components/layout/Section';
import { useAnnounceInvitation } from '../../../components/people/invitations';
import { useFormat } from '../../../lib/format';
import { LANGUAGE_OPTIONS } from '../../../lib/languages';
import { toastDone } from '../../../lib/toast';
import { useRoleNames } from '../choices';
import { useT } from './locale';
import { additionOf, editOf, type PersonValues, valuesOf } from './values';

export function PersonForm({
  person,
}: {
  person?: Profile;
}): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const roles = useRoleNames();
  const announceInvitation = useAnnounceInvitation();
  const form = useApiForm({
    endpoint: person ? api.editTalent : api.addTalent,
    seen: person?.updatedAt,
    values: valuesOf(person),
    labels: {
      firstName: t('firstName'),
      lastName: t('lastName'),
      email: t('common.email'),
      phone: t('common.phone'),
      language: t('language'),
      roles: t('roles'),
      payrollRef: t('payrollRef'),
      weeklyHoursLimit: t('weeklyHoursLimit'),
      bankLast4: t('bankLast4'),
      dateOfBirth: t('dateOfBirth'),
      addressLine: t('addressLine'),
      postcode: t('postcode'),
    },
    show: {
      roles: format.list,
      dateOfBirth: day => (day ? format.day(day, 'dated') : ''),
    },
    request: values => ({
      params: { id: person?.id },
      body: (person ? editOf : additionOf)(values),
    }),
    onSaved: saved =>
      person ? toastDone(t('common.saved')) : announceInvitation(saved),
  });
  const field = (name: keyof PersonValues): object => ({
    autoComplete: 'off',
    ...form.getInputProps(name),
  });

  return (
    <Form form={form} submitLabel={person ? undefined : t('addAndInvite')}>
      <FieldRow>
        <TextInput data-autofocus {...field('firstName')} />
        <TextInput {...field('lastName')} />
      </FieldRow>
      <TextInput
        inputMode="email"
        description={t(person ? 'emailHint' : 'leaverHint')}
        {...field('email')}
      />
      <FieldRow>
        <TextInput type="tel" {...field('phone')} />
        <Select
          data={LANGUAGE_OPTIONS}
          placeholder={t('phonesLanguage')}
          {...field('language')}
        />
      </FieldRow>
      <Section title={t('work')}>
        <TagsInput
          data={roles}
          maxTags={LIMITS.rolesPerPerson}
          description={t('rolesHint')}
          {...field('roles')}
        />
        <FieldRow>
          <TextInput {...field('payrollRef')} />
          <TextInput
            inputMode="numeric"
            description={t('bankHint')}
            {...field('bankLast4')}
          />
          <DecimalInput
            unit="h"
            description={t('limitHint')}
            {...field('weeklyHoursLimit')}
          />
        </FieldRow>
      </Section>
      <Section title={t('personal')}>
        <TextInput {...field('addressLine')} />
        <FieldRow>
          <TextInput {...field('postcode')} />
          <DayInput
            clearable
            defaultLevel="decade"
            maxDate={format.today()}
            {...form.getInputProps('dateOfBirth')}
          />
        </FieldRow>
      </Section>
    </Form>
  );
}
