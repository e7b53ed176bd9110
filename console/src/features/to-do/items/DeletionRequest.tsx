import type { ToDo } from '@callmark/contract';
import { List } from '@mantine/core';
import { Facts } from '../../../components/display/Facts';
import { Notice } from '../../../components/feedback/Notice';
import { LayerFooter } from '../../../components/overlays/LayerFooter';
import { useDismissDeletion } from '../../../components/people/dismiss-deletion';
import { useErase } from '../../../components/people/erase';
import { DecisionButton } from '../../../components/reviews/DecisionButton';
import { ShiftLine } from '../../../components/reviews/ShiftLine';
import { useFormat } from '../../../lib/format';
import { useSession } from '../../../lib/session';
import { useT } from '../locale';

export function DeletionRequest({
  profile,
  booked,
  openTimesheets,
  openExpenses,
}: ToDo<'deletion_request'>): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const erase = useErase();
  const dismiss = useDismissDeletion();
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
        <DecisionButton shortcut="D" onDecide={() => dismiss(profile)}>
          {t('deletion.withdraw')}
        </DecisionButton>
        <DecisionButton
          shortcut="A"
          color="danger"
          onDecide={() => erase(profile)}
        >
          {t('deletion.erase')}
        </DecisionButton>
      </LayerFooter>
    </>
  );
}
