import { hasBegun, type Shift } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { Text } from '../../../components/text/Text';
import { useSelectorNow } from '../../../hooks/useNow';
import { useStage } from '../../../hooks/useStage';
import { isOnAgenda } from '../../../redux/selectors/stage';
import { asUnderWay, isOnRecord } from '../../../redux/selectors/work';
import { QueryButton } from '../parts/QueryButton';
import { TimesheetCard } from '../timesheet/TimesheetCard';
import { useQueryable } from './useQueryable';

interface ShiftHoursProps {
  shift: Shift;
}

/** On a shift's screen: its timesheet or, without one, the way to claim hours for it. */
export function ShiftHours({
  shift,
}: ShiftHoursProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const stage = useStage(shift);
  const begun = useSelectorNow((_, now) => hasBegun(shift, now));
  const { work, attempts, whyNot } = useQueryable(shift);
  const isAhead = isOnAgenda(stage);

  if (isAhead ? (work.pay ?? work.queries[0]) : isOnRecord(work)) {
    // A missing finish time is the screen's main action, at its foot.
    return (
      <TimesheetCard
        work={isAhead ? asUnderWay(work) : work}
        offersQuery={!whyNot && stage !== 'unfinished'}
      />
    );
  }
  if (isAhead && (work.attendance || attempts.length === 0)) {
    return begun ? <QueryButton variant="quiet" shift={shift} /> : null;
  }
  return whyNot ? null : (
    <Card>
      <Text variant="detail">
        {t(
          stage === 'missed'
            ? 'pay.holds.missing_check_in'
            : 'pay.hours.workedAnyway',
        )}
      </Text>
      <QueryButton shift={shift} />
    </Card>
  );
}
