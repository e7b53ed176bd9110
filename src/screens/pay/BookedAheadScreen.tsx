import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { ScreenProps } from '../../types/routes';
import { ShiftAmountRow } from './parts/ShiftAmountRow';
import { AmountList } from './parts/AmountList';
import { Total } from './parts/Total';
import { usePayCheck } from './usePayCheck';

export function BookedAheadScreen({
  navigation,
}: ScreenProps<'BookedAhead'>): React.JSX.Element {
  const { t } = useTranslation();
  const { booked, totals } = usePayCheck();
  return (
    <AmountList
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
      renderRow={({ shift, estimate }) => (
        <ShiftAmountRow
          shift={shift}
          hours={estimate.hours}
          amount={estimate.total}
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
