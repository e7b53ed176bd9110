import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { SyncedScreen } from '../../components/layout/SyncedScreen';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useToday } from '../../hooks/useToday';
import { selectTimeOff } from '../../redux/selectors/records';
import type { ScreenProps } from '../../types/routes';
import { CalendarList } from './CalendarList';
import { ChosenDayContext } from './chosen-day';
import { timeOffOn } from './month-plan';
import { TodayButton } from './TodayButton';

export function CalendarScreen({
  navigation,
}: ScreenProps<'Calendar'>): React.JSX.Element {
  const { t } = useTranslation();
  const today = useToday();
  const [chosen, choose] = useState(today);
  const shown = useDeferredValue(chosen);
  const timeOff = useAppSelector(state =>
    timeOffOn(chosen, selectTimeOff(state)),
  );

  return (
    <SyncedScreen
      title={t('calendar.title')}
      action={
        chosen !== today && (
          <TodayButton today={today} onPress={() => choose(today)} />
        )
      }
      footer={
        chosen >= today &&
        !timeOff && (
          <Button
            variant="secondary"
            icon={TreePalm}
            label={t('calendar.askOff')}
            onPress={() => navigation.navigate('TimeOffForm', { day: chosen })}
          />
        )
      }
    >
      <ChosenDayContext value={chosen}>
        <CalendarList today={today} chosen={shown} choose={choose} />
      </ChosenDayContext>
    </SyncedScreen>
  );
}
