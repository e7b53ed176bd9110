import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useConfirm } from '../../../components/overlays/confirm';
import { toastDone } from '../../../lib/toast';
import { useT } from './locale';

export type Settlement = 'markPaid' | 'delete';

interface PendingPayments {
  count: number;
  /** Already worded. */
  amount: string;
  warning?: ReactNode;
  /** Resolves with how many it was done to. */
  act: () => Promise<number>;
}

/** A function that says what marking pending payments paid, or deleting them, will do, and does it if the reader agrees. */
export function useSettle(): (
  how: Settlement,
  payments: PendingPayments,
) => Promise<boolean> {
  const t = useT();
  const confirm = useConfirm();
  return (how, { count, amount, warning, act }) =>
    confirm({
      title: t(`${how}.title`, { amount }),
      body: (
        <Stack gap="sm">
          {t(`${how}.body`, { count })}
          {warning}
        </Stack>
      ),
      confirmLabel: t(`${how}.confirm`, { count }),
      danger: how === 'delete',
      async action() {
        const done = await act();
        toastDone(
          done > 0 ? t(`${how}.done`, { count: done }) : t('alreadyDone'),
        );
      },
    });
}
