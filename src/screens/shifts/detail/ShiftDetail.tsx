import type { Shift } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../../components/buttons/OnlineButton';
import { Notice } from '../../../components/feedback/Notice';
import { RecordScreen } from '../../../components/layout/RecordScreen';
import { useStage } from '../../../hooks/useStage';
import {
  directionAt,
  isOnAgenda,
  type Stage,
} from '../../../redux/selectors/stage';
import { AttendanceCard } from '../../attendance/AttendanceCard';
import { RefusedClockings } from '../../attendance/RefusedClockings';
import { ExpiringDocuments } from '../../documents/ExpiringDocuments';
import { ShiftExpenses } from '../../expenses/ShiftExpenses';
import { ShiftForms } from '../../forms/ShiftForms';
import { ShiftHours } from '../../pay/hours/ShiftHours';
import { NextStep } from '../parts/NextStep';
import { useApplying } from '../parts/useApplying';
import { useBookingToConfirm } from '../parts/useBooking';
import { Brief } from './Brief';
import { DropOut } from './DropOut';
import { Summary } from './Summary';
import { Team } from './Team';
import { Terms } from './Terms';
import { Venue } from './Venue';

function useFooter(shift: Shift, stage: Stage): React.JSX.Element | null {
  const { t } = useTranslation();
  const applying = useApplying(shift);
  const toConfirm = useBookingToConfirm(shift);
  if (directionAt(stage) || toConfirm) {
    return <NextStep shift={shift} />;
  }
  if (applying.move) {
    return (
      <OnlineButton
        variant={applying.move === 'apply' ? 'primary' : 'secondary'}
        label={t(`shifts.${applying.move}.action`)}
        action={applying}
      />
    );
  }
  return applying.error ? <Notice message={applying.error} /> : null;
}

interface ShiftDetailProps {
  shift: Shift;
}

export function ShiftDetail({ shift }: ShiftDetailProps): React.JSX.Element {
  const { t } = useTranslation();
  const stage = useStage(shift);
  const footer = useFooter(shift, stage);
  return (
    <RecordScreen
      // A new key goes back to the top, where a check-in or check-out has just left its receipt.
      key={stage === 'working' || stage === 'worked' ? stage : null}
      title={t('shifts.detail.title')}
      footer={footer}
    >
      <Summary shift={shift} stage={stage} />
      <RefusedClockings shiftId={shift.id} />
      <AttendanceCard shiftId={shift.id} />
      <ShiftHours shift={shift} />
      <Terms shift={shift} stage={stage} />
      {isOnAgenda(stage) && <ExpiringDocuments shift={shift} />}
      <Venue shift={shift} />
      <Brief text={shift.brief} />
      <ShiftForms shift={shift} />
      <Team shift={shift} />
      <ShiftExpenses shiftId={shift.id} />
      <DropOut shift={shift} />
    </RecordScreen>
  );
}
