import { Text, Textarea } from '@mantine/core';
import { api } from '../../api';
import { useApiForm } from '../forms/api-form';
import { Form } from '../forms/Form';
import { Dialog } from '../overlays/Dialog';
import { useBulkReport } from '../table/bulk';
import { useT } from './locale';
import { nameAmong } from './names';

interface DeclineDialogProps {
  /** Each `id` is an application's. */
  applicants: { id: string; name: string }[];
  onClose: () => void;
}

export function DeclineDialog({
  applicants,
  onClose,
}: DeclineDialogProps): React.JSX.Element {
  const t = useT();
  const report = useBulkReport(count => t('decline.done', { count }));
  const form = useApiForm({
    endpoint: api.declineMany,
    values: { reason: '' },
    labels: { reason: t('reason') },
    request: ({ reason }) => ({
      body: { ids: applicants.map(({ id }) => id), reason },
    }),
    onSaved: result => report(result, nameAmong(applicants)),
  });
  return (
    <Dialog
      title={t('decline.title', {
        count: applicants.length,
        name: applicants[0]?.name,
      })}
      onClose={onClose}
    >
      <Form form={form} danger submitLabel={t('decline.action')}>
        <Text c="dimmed">{t('decline.body')}</Text>
        <Textarea
          data-autofocus
          description={t('reasonHint')}
          {...form.getInputProps('reason')}
        />
      </Form>
    </Dialog>
  );
}
