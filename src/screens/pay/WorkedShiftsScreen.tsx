import { dayOf } from '@callmark/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { payStatusOf, type Work, worthOf } from '../../redux/selectors/work';
import type { ScreenProps } from '../../types/routes';
import { firstOfMonth } from '../../utils/agency-days';
import { monthOf, monthWorked } from './months';
import { PayStatusPill } from './parts/PayStatusPill';
import { ShiftAmountRow } from './parts/ShiftAmountRow';
import { AmountList } from './parts/AmountList';
import { usePayCheck } from './usePayCheck';
import { usePayWords } from './usePayWords';

const FIRST_OF_A_MONTH = /^2\d{3}-\d\d-01$/;

const WorkedRow = memo(function WorkedRowView({
  work,
}: {
  work: Work;
}): React.JSX.Element {
  return (
    <ShiftAmountRow
      shift={work.shift}
      hours={work.pay?.hours}
      amount={worthOf(work)}
    >
      <PayStatusPill standing={payStatusOf(work)} hold={work.hold} />
    </ShiftAmountRow>
  );
});

export function WorkedShiftsScreen({
  route,
}: ScreenProps<'WorkedShifts'>): React.JSX.Element {
  const { t } = useTranslation();
  const { zone } = useFormat();
  const words = usePayWords();
  const { worked } = usePayCheck();
  const asked = route.params?.month ?? '';
  const only = FIRST_OF_A_MONTH.test(asked) && monthOf(asked, zone);

  return (
    <AmountList
      title={t('pay.worked.title')}
      data={
        only
          ? worked.filter(({ shift }) => only.holdsInstant(shift.callTime))
          : worked
      }
      summary={
        worked[0] && (
          <Text variant="detail" color="muted">
            {t('pay.worked.note')}
          </Text>
        )
      }
      groupOf={({ shift }) => firstOfMonth(dayOf(shift.callTime, zone))}
      renderHeading={({ shift }) => {
        const { firstDay, count, hours } = monthWorked(
          worked,
          shift.callTime,
          zone,
        );
        return (
          <SectionHeader
            title={words.month(firstDay)}
            detail={`${t('pay.count.shifts', { count })} · ${words.hours(hours)}`}
          />
        );
      }}
      renderRow={work => <WorkedRow work={work} />}
      empty={
        <EmptyState
          icon={CalendarClock}
          title={t('pay.worked.empty')}
          message={t('pay.worked.emptyDetail')}
        />
      }
    />
  );
}
