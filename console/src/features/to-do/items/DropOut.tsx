import type { ToDo } from '@callmark/contract';
import { Text } from '@mantine/core';
import { api } from '../../../api';
import { Notice } from '../../../components/feedback/Notice';
import { LayerFooter } from '../../../components/overlays/LayerFooter';
import { DecisionButton } from '../../../components/reviews/DecisionButton';
import { fullName, useFormat } from '../../../lib/format';
import { useWrite } from '../../../lib/write';
import { useT } from '../locale';
import { ShiftFacts } from './ShiftFacts';

export function DropOut({
  id,
  person,
  shift,
  application,
  waitingCount,
}: ToDo<'drop_out'>): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const name = fullName(person);
  const request = { params: { id } };
  const keeping = useWrite(api.keepBooking, t('staysBooked', { name }));
  const releasing = useWrite(
    api.cancelBooking,
    t('dropOut.released', { name }),
  );
  const { releaseReason, releaseRequestedAt, updatedAt } = application;

  return (
    <>
      <Notice
        tone="warning"
        title={t('dropOut.asked', {
          name: person.firstName,
          when: format.relative(releaseRequestedAt ?? updatedAt),
        })}
      >
        {releaseReason ? <q>{releaseReason}</q> : t('dropOut.noReason')}
      </Notice>
      <ShiftFacts
        shift={shift}
        more={[
          [
            t('shift.waiting'),
            t(waitingCount > 0 ? 'people' : 'unfilled.nobodyWaits', {
              count: waitingCount,
            }),
          ],
        ]}
      />
      <Text size="sm" c="dimmed">
        {t('dropOut.effect')}
      </Text>
      <LayerFooter>
        <DecisionButton
          shortcut="D"
          loading={keeping.isPending}
          disabled={releasing.isPending}
          onDecide={() => keeping.run(request)}
        >
          {t('dropOut.keep')}
        </DecisionButton>
        <DecisionButton
          shortcut="A"
          loading={releasing.isPending}
          disabled={keeping.isPending}
          onDecide={() => releasing.run(request)}
        >
          {t('dropOut.release')}
        </DecisionButton>
      </LayerFooter>
    </>
  );
}
