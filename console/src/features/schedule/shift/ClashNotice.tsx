import type { CrewPlace } from '@callmark/contract';
import { Checkbox } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useCancellationPreview } from '../../../components/crew/cancellation-preview';
import { useT as useCrewT } from '../../../components/crew/locale';
import { hasArrived } from '../../../components/crew/standing';
import { Notice } from '../../../components/feedback/Notice';
import { useFormat } from '../../../lib/format';
import { useT } from './locale';

interface ClashNoticeProps {
  shiftId: string;
  places: CrewPlace[];
  /** The times in the form. Once they differ from those that were refused, `otherwise` is shown. */
  times: string;
  otherwise: ReactNode;
  isAgreed: boolean;
  onAgree: (isAgreed: boolean) => void;
}

/** Names the people whom a move was refused for, and offers to release them. */
export function ClashNotice({
  shiftId,
  places,
  times,
  otherwise,
  isAgreed,
  onAgree,
}: ClashNoticeProps): ReactNode {
  const t = useT();
  const crewT = useCrewT();
  const format = useFormat();
  const [refused] = useState(times);
  const { data: cost } = useCancellationPreview(
    [shiftId],
    places.map(({ talentId }) => talentId),
  );
  if (times !== refused) {
    return otherwise;
  }
  const isTooLate = places.some(hasArrived);
  const pay =
    cost &&
    (cost.owedTo > 0
      ? crewT('cost.due', {
          count: cost.owedTo,
          amount: format.money(cost.amount),
        })
      : crewT('cost.free'));
  return (
    <Notice tone="warning" role="alert" title={t('clash.title')}>
      {format.list(places.map(({ name }) => name))}.{' '}
      {isTooLate && t('clash.checkedIn')}
      {!isTooLate && (
        <Checkbox
          mt="xs"
          label={t('clash.release')}
          description={pay}
          checked={isAgreed}
          onChange={({ target }) => onAgree(target.checked)}
        />
      )}
    </Notice>
  );
}
