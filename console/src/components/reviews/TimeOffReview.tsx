import {
  daysBetween,
  type ShiftOutline,
  type TimeOff,
} from '@callmark/contract';
import { List } from '@mantine/core';
import { api } from '../../api';
import { useFormat } from '../../lib/format';
import { Facts } from '../display/Facts';
import { Notice } from '../feedback/Notice';
import { useT } from './locale';
import { ReviewButtons } from './ReviewButtons';
import { ShiftLine } from './ShiftLine';

interface TimeOffReviewProps {
  timeOff: TimeOff;
  /** Whose it is. */
  name: string;
  /** Their bookings on those days. */
  booked?: ShiftOutline[];
}

/** A request for time off, or to take approved days back. */
export function TimeOffReview({
  timeOff,
  name,
  booked,
}: TimeOffReviewProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const { startDate, endDate, takeBackRequestedAt } = timeOff;
  const days = [...new Set([startDate, endDate])]
    .map(
      day => `${format.day(day, 'weekdayShort')} ${format.day(day, 'dated')}`,
    )
    .join(' – ');
  const count = daysBetween(startDate, endDate) + 1;
  const atStake = takeBackRequestedAt ? undefined : booked;

  return (
    <>
      {takeBackRequestedAt && (
        <Notice tone="info" title={t('timeOff.takeBack')}>
          {t('timeOff.takeBackDetail')}
        </Notice>
      )}
      <Facts
        facts={[
          [t('timeOff.days'), `${days} (${t('timeOff.dayCount', { count })})`],
          [t('timeOff.reason'), timeOff.reason],
          [
            t('timeOff.asked'),
            format.relative(takeBackRequestedAt ?? timeOff.createdAt),
          ],
          [t('reason'), timeOff.reviewerNote],
        ]}
      />
      {atStake?.length === 0 && (
        <Notice tone="accent">{t('timeOff.free')}</Notice>
      )}
      {booked && booked.length > 0 && (
        <Notice
          tone={atStake ? 'warning' : 'muted'}
          title={t('timeOff.booked', { count: booked.length })}
        >
          {atStake && t('timeOff.bookedDetail')}
          <List size="sm" mt={6} spacing={6}>
            {booked.map(shift => (
              <List.Item key={shift.id}>
                <ShiftLine shift={shift} />
              </List.Item>
            ))}
          </List>
        </Notice>
      )}
      <ReviewButtons
        endpoint={takeBackRequestedAt ? api.answerTakeBack : api.reviewTimeOff}
        record={timeOff}
        name={name}
      />
    </>
  );
}
