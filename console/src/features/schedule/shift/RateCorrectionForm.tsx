import type { Shift } from '@callmark/contract';
import { Text, Textarea } from '@mantine/core';
import { api } from '../../../api';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { DecimalInput } from '../../../components/inputs/DecimalInput';
import { useSession } from '../../../lib/session';
import { useRateWording } from '../rate';
import { useT } from './locale';

export function RateCorrectionForm({
  shift,
}: {
  shift: Shift;
}): React.JSX.Element {
  const t = useT();
  const { currency } = useSession().agency;
  const rate = useRateWording()(shift);
  const form = useApiForm({
    endpoint: api.correctRate,
    values: { payRate: '', reason: '' },
    labels: { payRate: t('rate.label'), reason: t('rate.reason') },
    request: body => ({ params: { id: shift.id }, body }),
    done: t('rate.done'),
  });
  return (
    <Form form={form} submitLabel={t('rate.action')}>
      <Text c="dimmed">{t('rate.body')}</Text>
      <DecimalInput
        data-autofocus
        unit={currency}
        description={t('rate.was', { rate })}
        {...form.getInputProps('payRate')}
      />
      <Textarea
        description={t('rate.reasonHint')}
        {...form.getInputProps('reason')}
      />
    </Form>
  );
}
