import { fallsOnDays, type TimeOff, toIso } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tappable } from '../../components/buttons/Tappable';
import { Notice } from '../../components/feedback/Notice';
import { Stack } from '../../components/layout/Stack';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { selectCommitments } from '../../redux/selectors/shifts';
import { TARGET } from '../../themes/metrics';

const MAX_NAMED = 5;

/** Time off cancels no booking, so this names those that still stand on its days. */
export function BookingsWarning(
  days: Pick<TimeOff, 'startDate' | 'endDate'>,
): React.JSX.Element | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const now = toIso(useNow());
  const { booked, zone } = useAppSelector(selectCommitments);
  const covered = booked.filter(
    shift => shift.endTime > now && fallsOnDays(shift, days, zone),
  );
  const count = covered.length;

  return count === 0 ? null : (
    <Notice
      tone="warning"
      title={t('availability.timeOff.covers', { count })}
      message={t('availability.timeOff.coversDetail')}
    >
      {covered.slice(0, MAX_NAMED).map(({ id, title, callTime, endTime }) => (
        <Tappable
          key={id}
          style={styles.shift}
          onPress={() => navigate('Shift', { id })}
        >
          <Stack grow>
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="detail">
              {format.date(callTime)}, {format.times(callTime, endTime)}
            </Text>
          </Stack>
          <Icon glyph={ChevronRight} size={18} color="text" />
        </Tappable>
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({
  shift: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center' },
});
