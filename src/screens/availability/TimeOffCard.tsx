import {
  type Day,
  daysBetween,
  type TimeOff,
  whyNotDeleteTimeOff,
} from '@callmark/contract';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_LOOKS } from '../../components/badges/status-looks';
import { StatusPill } from '../../components/badges/StatusPill';
import { IconButton } from '../../components/buttons/IconButton';
import { ReviewerNote } from '../../components/feedback/ReviewerNote';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { selectIsOnline } from '../../redux/selectors/connection';
import { BookingsWarning } from './BookingsWarning';
import { TakeBack } from './TakeBack';

interface TimeOffCardProps {
  timeOff: TimeOff;
  today: Day;
  onDelete: (timeOff: TimeOff) => void;
}

export const TimeOffCard = memo(function TimeOffCardView({
  timeOff,
  today,
  onDelete,
}: TimeOffCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useAppSelector(selectIsOnline);
  const { startDate, endDate, status, reason } = timeOff;
  const days = format.days(startDate, endDate);
  const length = t('availability.timeOff.length', {
    count: daysBetween(startDate, endDate) + 1,
  });

  return (
    <Card>
      <Row top>
        <Stack grow gap="sm">
          <Text variant="heading">{days}</Text>
          <Row wrap>
            <StatusPill
              label={t(`availability.timeOff.statuses.${status}`)}
              {...STATUS_LOOKS[status]}
            />
            <Text variant="detail" color="muted">
              {length}
            </Text>
          </Row>
        </Stack>
        {!whyNotDeleteTimeOff(timeOff) && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t('availability.timeOff.deleteDays', { days })}
            disabled={!online}
            onPress={() => onDelete(timeOff)}
          />
        )}
      </Row>
      {reason ? <Text variant="detail">{reason}</Text> : null}
      <ReviewerNote note={timeOff.reviewerNote} />
      {status !== 'rejected' && endDate >= today && (
        <BookingsWarning startDate={startDate} endDate={endDate} />
      )}
      <TakeBack timeOff={timeOff} today={today} />
    </Card>
  );
});
