import { Textarea } from '@mantine/core';
import { api } from '../../api';
import { Loaded } from '../feedback/Loaded';
import { useApiForm } from '../forms/api-form';
import { Form } from '../forms/Form';
import { Dialog } from '../overlays/Dialog';
import { useCancellationPreview } from './cancellation-preview';
import { CancellationCost } from './CancellationCost';
import { useT } from './locale';

interface CancelBookingDialogProps {
  booking: { id: string; name: string; talentId: string; shiftId: string };
  onClose: () => void;
}

export function CancelBookingDialog({
  booking: { id, name, talentId, shiftId },
  onClose,
}: CancelBookingDialogProps): React.JSX.Element {
  const t = useT();
  const form = useApiForm({
    endpoint: api.cancelBooking,
    values: { reason: '' },
    labels: { reason: t('reason') },
    request: body => ({ params: { id }, body }),
    done: t('cancel.done', { name }),
  });
  return (
    <Dialog title={t('cancel.title', { name })} onClose={onClose}>
      <Loaded query={useCancellationPreview([shiftId], [talentId])}>
        {preview => (
          <Form
            form={form}
            danger
            submitLabel={t('cancel.action')}
            cancelLabel={t('common.back')}
          >
            {/* They are told even after the shift, which the preview leaves out. */}
            <CancellationCost {...preview} told={1} />
            <Textarea
              data-autofocus
              description={t('reasonHint')}
              {...form.getInputProps('reason')}
            />
          </Form>
        )}
      </Loaded>
    </Dialog>
  );
}
