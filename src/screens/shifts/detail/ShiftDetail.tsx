import type { Shift } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { ContactAgency } from '../../../components/buttons/ContactAgency';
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
import { Needs } from '../parts/Needs';
import { NextStep } from '../parts/NextStep';
import { OfferButtons } from '../parts/OfferButtons';
import { useApplying, useMove } from '../parts/useApplying';
import {
  useBookingToConfirm,
  useNewTerms,
  useReleaseRequest,
} from '../parts/useBooking';
import { Brief } from './Brief';
import { DropOut } from './DropOut';
import { Messages } from './Messages';
import { NewTerms } from './NewTerms';
import { ReleaseRequest } from './ReleaseRequest';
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
  if (applying.move === 'accept') {
    return <OfferButtons shift={shift} accept={applying} />;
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
  const move = useMove(shift);
  const newTerms = useNewTerms(shift);
  const request = useReleaseRequest(shift);
  const booked = isOnAgenda(stage);
  return (
    <RecordScreen
      // A new key goes back to the top, where a check-in or check-out has just left its receipt.
      key={stage === 'working' || stage === 'worked' ? stage : null}
      title={t('shifts.detail.title')}
      footer={footer}
    >
      <Summary shift={shift} stage={stage} />
      <NewTerms shift={shift} />
      <ReleaseRequest shift={shift} />
      <RefusedClockings shiftId={shift.id} />
      <AttendanceCard shift={shift} />
      <ShiftHours shift={shift} />
      {stage === 'no_show' && <ContactAgency />}
      <Messages shift={shift} />
      {(move || (booked && stage !== 'working')) && <Needs shifts={[shift]} />}
      <Terms shift={shift} stage={stage} />
      {booked && <ExpiringDocuments shift={shift} />}
      <Team shift={shift} />
      <Brief text={shift.brief} />
      <Venue
        shift={shift}
        withDirections={shift.status !== 'cancelled' && stage !== 'dropped'}
      />
      <ShiftForms shift={shift} />
      <ShiftExpenses shiftId={shift.id} />
      {!newTerms && <DropOut shift={shift} />}
      {booked && !request && <ContactAgency />}
    </RecordScreen>
  );
}
