import { LIMITS } from '@callmark/contract';
import { Textarea } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import type { api } from '../../api';
import { useApiForm } from '../forms/api-form';
import { Form } from '../forms/Form';
import { Dialog } from '../overlays/Dialog';
import { useT } from './locale';

export interface ReviewTarget {
  endpoint: (typeof api)[
    | 'reviewExpense'
    | 'reviewDocument'
    | 'reviewTimeOff'
    | 'reviewHoursQuery'
    | 'answerTakeBack'];
  record: { id: string; updatedAt: string };
  /** Whose it is. */
  name: string;
}

export function RejectDialog({
  endpoint,
  record: { id, updatedAt: seen },
  name,
  onClose,
}: ReviewTarget & { onClose: () => void }): React.JSX.Element {
  const t = useT();
  const form = useApiForm({
    endpoint,
    values: { reviewerNote: '' },
    labels: { reviewerNote: t('reason') },
    request: ({ reviewerNote }) => ({
      params: { id },
      body: {
        status: 'rejected' as const,
        reviewerNote: reviewerNote.trim() || null,
        seen,
      },
    }),
    done: t('rejected', { name }),
  });
  return (
    <Dialog title={t('rejectTitle', { name })} onClose={onClose}>
      <Form form={form} danger submitLabel={t('reject')}>
        <Textarea
          data-autofocus
          maxLength={LIMITS.textLength}
          description={t('reasonHint')}
          onKeyDown={getHotkeyHandler([
            ['mod+Enter', () => form.submit(onClose)],
          ])}
          {...form.getInputProps('reviewerNote')}
        />
      </Form>
    </Dialog>
  );
}
