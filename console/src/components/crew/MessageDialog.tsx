import { Textarea } from '@mantine/core';
import { api } from '../../api';
import { useApiForm } from '../forms/api-form';
import { Form } from '../forms/Form';
import { Dialog } from '../overlays/Dialog';
import { useT } from './locale';

interface MessageDialogProps {
  to: { shiftId: string } | { eventId: string };
  /** How many people are booked. */
  count: number;
  onClose: () => void;
}

export function MessageDialog({
  to,
  count,
  onClose,
}: MessageDialogProps): React.JSX.Element {
  const t = useT();
  const form = useApiForm({
    endpoint: api.sendMessage,
    values: { body: '' },
    labels: { body: t('message.label') },
    request: message => ({ body: { ...to, ...message } }),
    done: ({ recipients }) => t('message.sent', { count: recipients.length }),
  });
  return (
    <Dialog title={t('message.title')} size="regular" onClose={onClose}>
      <Form form={form} submitLabel={t('message.send')}>
        <Textarea
          data-autofocus
          minRows={5}
          description={`${t('message.hint', { count })} ${t('message.later')}`}
          {...form.getInputProps('body')}
        />
      </Form>
    </Dialog>
  );
}
