import Calendar from 'lucide-react-native/icons/calendar';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../components/layout/Stack';
import { Fact } from '../../../components/text/Fact';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../hooks/useFormat';
import type { Work } from '../../../redux/selectors/work';
import { ZoneNote } from '../../shifts/parts/ZoneNote';

interface OnRecordProps {
  work: Work;
}

/** What was planned and clocked, to correct against. */
export function OnRecord({
  work: { shift, attendance },
}: OnRecordProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();

  function clocked(): string {
    if (!attendance) {
      return t('pay.query.noCheckIn');
    }
    const { checkInAt, checkOutAt } = attendance;
    return checkOutAt
      ? t('pay.query.clocked', { times: format.times(checkInAt, checkOutAt) })
      : t('pay.query.noCheckOut', { time: format.time(checkInAt) });
  }

  return (
    <Stack gap="xs">
      <Text variant="heading" numberOfLines={2}>
        {shift.title}
      </Text>
      <Fact icon={Calendar}>
        {`${format.date(shift.callTime)}, ${format.times(shift.callTime, shift.endTime)}`}
      </Fact>
      <Fact icon={Timer}>{clocked()}</Fact>
      <ZoneNote at={shift.callTime} />
    </Stack>
  );
}
