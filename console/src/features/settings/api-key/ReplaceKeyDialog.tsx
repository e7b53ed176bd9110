import { Radio, Stack } from '@mantine/core';
import { api } from '../../../api';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { Dialog } from '../../../components/overlays/Dialog';
import { useT } from './locale';

interface ReplaceKeyDialogProps {
  onIssued: (apiKey: string) => void;
  onClose: () => void;
}

export function ReplaceKeyDialog({
  onIssued,
  onClose,
}: ReplaceKeyDialogProps): React.JSX.Element {
  const t = useT();
  const form = useApiForm({
    endpoint: api.replaceApiKey,
    values: { graceHours: '24' },
    request: ({ graceHours }) => ({ body: { graceHours: Number(graceHours) } }),
    onSaved: ({ apiKey }) => onIssued(apiKey),
  });
  return (
    <Dialog title={t('question')} onClose={onClose}>
      <Form form={form} submitLabel={t('replace')} danger>
        <Radio.Group label={t('grace')} {...form.getInputProps('graceHours')}>
          <Stack gap="sm" mt={4}>
            <Radio
              value="24"
              label={t('day')}
              description={t('dayHint')}
              data-autofocus
            />
            <Radio value="0" label={t('now')} description={t('nowHint')} />
          </Stack>
        </Radio.Group>
      </Form>
    </Dialog>
  );
}
