import type { Shift } from '@callmark/contract';
import { Text, Textarea } from '@mantine/core';
import { api } from '../../../api';
import { useCancellationPreview } from '../../../components/crew/cancellation-preview';
import { CancellationCost } from '../../../components/crew/CancellationCost';
import { Loaded } from '../../../components/feedback/Loaded';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { useBulkReport } from '../../../components/table/bulk';
import { inOneLine, useFormat } from '../../../lib/format';
import { whenOf } from '../shift-facts';
import { useT } from './locale';

export function CancelForm({ shifts }: { shifts: Shift[] }): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const report = useBulkReport(count => t('done', { count }));
  const ids = shifts.map(({ id }) => id);
  const form = useApiForm({
    endpoint: api.cancelShifts,
    values: { reason: '' },
    labels: { reason: t('reason') },
    request: ({ reason }) => ({ body: { ids, reason } }),
    onSaved: result =>
      report(result, id => {
        const shift = shifts[ids.indexOf(id)];
        return (
          shift && inOneLine(shift.title, shift.role, whenOf(shift, format))
        );
      }),
  });
  return (
    <Loaded query={useCancellationPreview(ids)}>
      {preview => (
        <Form
          form={form}
          danger
          submitLabel={t('submit', { count: preview.shifts })}
          cancelLabel={t('common.back')}
        >
          <Text c="dimmed">{t('body')}</Text>
          <CancellationCost {...preview} />
          <Textarea
            data-autofocus
            description={t('reasonHint')}
            {...form.getInputProps('reason')}
          />
        </Form>
      )}
    </Loaded>
  );
}
