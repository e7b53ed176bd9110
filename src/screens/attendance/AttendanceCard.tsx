import { msIn, type Shift } from '@callmark/contract';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/badges/StatusPill';
import { Delivery } from '../../components/feedback/Delivery';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMeasures } from '../../hooks/useMeasures';
import { selectShownAttendanceByShift } from '../../redux/selectors/attendance';
import { selectTimesheetByShift } from '../../redux/selectors/by-shift';
import { ClockingDetails } from './ClockingDetails';
import { OtherClockings } from './OtherClockings';
import { PayStart } from './PayStart';
import { useFlagWords } from './useFlagWords';
import { useUnsentClockings } from './useUnsentClockings';

interface AttendanceCardProps {
  shift: Shift;
}

/** The person's own proof: what was recorded, whether the agency has it, and why it was flagged. */
export function AttendanceCard({
  shift,
}: AttendanceCardProps): React.JSX.Element | null {
  const shiftId = shift.id;
  const { t } = useTranslation();
  const { length } = useMeasures();
  const timesheet = useAppSelector(
    state => selectTimesheetByShift(state)[shiftId],
  );
  const record = useAppSelector(
    state => selectShownAttendanceByShift(state)[shiftId],
  );
  const waiting = useUnsentClockings(shiftId).filter(entry => !entry.refusal);
  const reasons = useFlagWords(
    shift,
    record?.flagReasons ?? [],
    record?.checkInDistanceM ?? null,
  );
  if (!record) {
    return null;
  }
  const checkIn = waiting.find(({ kind }) => kind === 'check_in');
  const checkOut = waiting.find(({ kind }) => kind === 'check_out');
  // A flag holds its timesheet until somebody has looked.
  const isReviewed =
    record.reviewedAt ?? (timesheet?.checkInAt && timesheet.status !== 'held');

  return (
    <Card>
      <Row spread wrap>
        {waiting[0] ? (
          <Delivery id={waiting[0].id} />
        ) : (
          <StatusPill
            tone="accent"
            icon={Check}
            label={t('attendance.receipt.received')}
          />
        )}
        {record.hours ? (
          <Text variant="label">
            {t('attendance.receipt.hours', {
              length: length(msIn(record.hours)),
            })}
          </Text>
        ) : null}
      </Row>
      <ClockingDetails
        direction="in"
        at={record.checkInAt}
        distanceM={record.checkInDistanceM}
        accuracyM={record.checkInAccuracyM}
        photo={checkIn?.photo ?? record.checkInPhotoKey}
        note={record.checkInNote}
      />
      {record.checkOutAt ? (
        <ClockingDetails
          direction="out"
          at={record.checkOutAt}
          distanceM={record.checkOutDistanceM}
          accuracyM={record.checkOutAccuracyM}
          photo={checkOut?.photo ?? record.checkOutPhotoKey}
          note={record.checkOutNote}
        />
      ) : null}
      {!record.checkOutAt && <PayStart shift={shift} />}
      <OtherClockings shiftId={shiftId} />
      <Notice
        icon={Flag}
        tone={isReviewed ? 'muted' : 'warning'}
        title={t(`attendance.receipt.${isReviewed ? 'reviewed' : 'flagged'}`)}
        message={reasons}
      />
    </Card>
  );
}
