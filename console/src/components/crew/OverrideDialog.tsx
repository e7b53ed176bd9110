import { Textarea } from '@mantine/core';
import { Notice } from '../feedback/Notice';
import { useApiForm } from '../forms/api-form';
import { Form } from '../forms/Form';
import { Dialog } from '../overlays/Dialog';
import { type BookingTarget, endpointFor, requestFor } from './booking-target';
import { useT } from './locale';

interface OverrideDialogProps {
  name: string;
  /** The checks that fail, in words. */
  reasons: string[];
  target: BookingTarget;
  onBooked?: () => void;
  onClose: () => void;
}

export function OverrideDialog({
  name,
  reasons,
  target,
  onBooked,
  onClose,
}: OverrideDialogProps): React.JSX.Element {
  const t = useT();
  const form = useApiForm({
    endpoint: endpointFor(target),
    values: { reason: '' },
    labels: { reason: t('reason') },
    request: override => requestFor(target, override),
    fieldOf: () => 'reason',
    done: t('booked', { name }),
    onSaved: onBooked,
  });
  return (
    <Dialog title={t('override.title', { name })} onClose={onClose}>
      <Form form={form} submitLabel={t('override.action')}>
        <Notice tone="warning">
          {reasons.map(reason => (
            <div key={reason}>{reason}</div>
          ))}
        </Notice>
        <Textarea
          data-autofocus
          description={t('override.hint')}
          {...form.getInputProps('reason')}
        />
      </Form>
    </Dialog>
  );
}
