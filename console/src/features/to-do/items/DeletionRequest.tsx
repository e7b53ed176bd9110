import type { ToDo } from '@callmark/contract';
import { List } from '@mantine/core';
import { api } from '../../../api';
import { Facts } from '../../../components/display/Facts';
import { Notice } from '../../../components/feedback/Notice';
import { useConfirm } from '../../../components/overlays/confirm';
import { LayerFooter } from '../../../components/overlays/LayerFooter';
import { DecisionButton } from '../../../components/reviews/DecisionButton';
import { ShiftLine } from '../../../components/reviews/ShiftLine';
import { fullName, useFormat } from '../../../lib/format';
import { useSession } from '../../../lib/session';
import { write } from '../../../lib/write';
import { useT } from '../locale';

export function DeletionRequest({
  id,
  profile,
  booked,
  openTimesheets,
  openExpenses,
}: ToDo<'deletion_request'>): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const confirm = useConfirm();
  const name = fullName(profile);
  const askedAt = profile.deletionRequestedAt ?? profile.updatedAt;
  const effect = t('deletion.effect', {
    years: useSession().agency.payRecordYears,
  });

  return (
    <>
      <Facts
        facts={[
          [
            t('deletion.asked'),
            `${format.date(askedAt, 'dated')} · ${format.relative(askedAt)}`,
          ],
          [t('common.email'), profile.email],
          [t('deletion.timesheets'), openTimesheets],
          [t('deletion.expenses'), openExpenses],
        ]}
      />
      {booked.length > 0 && (
        <Notice
          tone="warning"
          title={t('deletion.booked', { count: booked.length })}
        >
          <List size="sm" mt={6} spacing={6}>
            {booked.map(shift => (
              <List.Item key={shift.id}>
                <ShiftLine shift={shift} />
              </List.Item>
            ))}
          </List>
        </Notice>
      )}
      <Notice>{effect}</Notice>
      <LayerFooter>
        <DecisionButton
          shortcut="D"
          onDecide={() =>
            confirm({
              title: t('deletion.withdrawTitle'),
              body: t('deletion.withdrawEffect', { name }),
              confirmLabel: t('deletion.withdraw'),
              action: () =>
                write(api.dismissDeletionRequest, { params: { id } }),
            })
          }
        >
          {t('deletion.withdraw')}
        </DecisionButton>
        <DecisionButton
          shortcut="A"
          color="danger"
          onDecide={() =>
            confirm({
              title: t('deletion.eraseTitle', { name }),
              body: effect,
              confirmLabel: t('deletion.erase'),
              danger: true,
              action: () =>
                write(api.eraseTalent, {
                  params: { id },
                  body: { seen: profile.updatedAt },
                }),
            })
          }
        >
          {t('deletion.erase')}
        </DecisionButton>
      </LayerFooter>
    </>
  );
}
