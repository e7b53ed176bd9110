import { estimatedPay, hoursBetween } from '@callmark/contract';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { ScreenProps } from '../../types/routes';
import { ShiftAmountRow } from './parts/ShiftAmountRow';
import { Statement } from './parts/Statement';
import { Total } from './parts/Total';
import { usePayCheck } from './usePayCheck';

export function BookedAheadScreen({
  navigation,
}: ScreenProps<'BookedAhead'>): React.JSX.Element {
  const { t } = useTranslation();
  const { booked, totals } = usePayCheck();
  return (
    <Statement
      title={t('pay.figures.booked.name')}
      summary={
        booked[0] && (
          <Total
            label={t('pay.count.shifts', { count: booked.length })}
            totals={totals.booked}
            note={t('pay.booked.note')}
          />
        )
      }
      data={booked}
      renderRow={shift => (
        <ShiftAmountRow
          shift={shift}
          hours={hoursBetween(shift.callTime, shift.endTime)}
          amount={estimatedPay(shift)}
        />
      )}
      empty={
        <EmptyState
          icon={CalendarSearch}
          title={t('pay.figures.booked.none')}
          message={t('pay.booked.emptyDetail')}
        >
          <Button
            small
            label={t('shifts.browse')}
            onPress={() => navigation.popTo('Home', { screen: 'Open' })}
          />
        </EmptyState>
      }
    />
  );
}
