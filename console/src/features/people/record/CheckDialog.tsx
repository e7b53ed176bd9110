import type { Day, Profile } from '@callmark/contract';
import { Select, Text } from '@mantine/core';
import { api } from '../../../api';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { DayInput } from '../../../components/inputs/DayInput';
import { Dialog } from '../../../components/overlays/Dialog';
import { fullName } from '../../../lib/format';
import { useQualificationOptions } from '../choices';
import { useT } from './locale';

const BLANK: { qualificationId: string | null; expiresOn: Day | null } = {
  qualificationId: null,
  expiresOn: null,
};

export function CheckDialog({
  person,
  onClose,
}: {
  person: Profile;
  onClose: () => void;
}): React.JSX.Element {
  const t = useT();
  const qualifications = useQualificationOptions();
  const form = useApiForm({
    endpoint: api.recordQualificationCheck,
    values: BLANK,
    labels: {
      qualificationId: t('check.qualification'),
      expiresOn: t('check.expiresOn'),
    },
    check: ({ qualificationId }) => ({
      qualificationId: !qualificationId && t('check.choose'),
    }),
    request: ({ qualificationId, expiresOn }) => ({
      params: { id: person.id },
      body: { qualificationId: qualificationId ?? '', expiresOn },
    }),
    done: t('check.done'),
  });
  return (
    <Dialog
      title={t('check.title', { name: fullName(person) })}
      onClose={onClose}
    >
      <Form form={form}>
        <Text c="dimmed">{t('check.intro')}</Text>
        <Select
          data-autofocus
          data={qualifications}
          {...form.getInputProps('qualificationId')}
        />
        <DayInput
          clearable
          placeholder={t('qualifications.noEnd')}
          {...form.getInputProps('expiresOn')}
        />
      </Form>
    </Dialog>
  );
}
