import type { Restore } from '@callmark/contract';
import { Button, List, Stack } from '@mantine/core';
import { api } from '../../../api';
import { Notice } from '../../../components/feedback/Notice';
import { useConfirm } from '../../../components/overlays/confirm';
import { useFormat } from '../../../lib/format';
import { toastDone } from '../../../lib/toast';
import { write } from '../../../lib/write';
import { useT } from './locale';

/** Why pay runs are stopped, and the way to start them again. */
export function RestoreNotice({
  restore: { id, backupAt, lastPeriodEnd, pendingPayments },
}: {
  restore: Restore;
}): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const confirm = useConfirm();
  const time = format.dateTime(backupAt);

  const allowPayRuns = (): Promise<boolean> =>
    confirm({
      title: t('confirm.title'),
      body: t('confirm.body', { time }),
      confirmLabel: t('confirm.agree'),
      danger: true,
      async action() {
        await write(api.confirmRestore, { params: { id } });
        toastDone(t('confirm.done'));
      },
    });

  return (
    <Notice tone="warning" role="status" title={t('title')}>
      <Stack gap="xs" align="flex-start" mt={4} mb={4}>
        <span>
          {t('lost', { time })}{' '}
          {lastPeriodEnd
            ? t('paidUpTo', { day: format.day(lastPeriodEnd, 'dated') })
            : t('noPayments')}
        </span>
        <List type="ordered" size="sm" spacing={2}>
          <List.Item>{t('steps.redo')}</List.Item>
          {pendingPayments > 0 && (
            <List.Item>
              {t('steps.pending', { count: pendingPayments })}
            </List.Item>
          )}
          <List.Item>{t('steps.record')}</List.Item>
          <List.Item>{t('steps.confirm')}</List.Item>
        </List>
        <Button variant="default" onClick={allowPayRuns}>
          {t('confirm.action')}
        </Button>
      </Stack>
    </Notice>
  );
}
