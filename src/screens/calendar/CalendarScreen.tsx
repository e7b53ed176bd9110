import { type Day, dayOf } from '@callmark/contract';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { HeadedList } from '../../components/layout/HeadedList';
import { Stack } from '../../components/layout/Stack';
import { SyncedScreen } from '../../components/layout/SyncedScreen';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../types/routes';
import { OpenShiftCard } from '../shifts/open/OpenShiftCard';
import { ShiftRow } from '../shifts/parts/ShiftRow';
import { KeepListedContext } from '../shifts/parts/useApplying';
import { DayHeading } from './DayHeading';
import { MonthBar } from './MonthBar';
import { MonthGrid } from './MonthGrid';
import { TodayButton } from './TodayButton';
import { type CalendarRow, useCalendar } from './useCalendar';
import { useRevealRows } from './useRevealRows';

function renderRow({ shift, own }: CalendarRow): React.JSX.Element {
  return own ? <ShiftRow shift={shift} /> : <OpenShiftCard shift={shift} />;
}

export function CalendarScreen({
  navigation,
}: ScreenProps<'Calendar'>): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const { today, chosen, choose, days, timeOff, rows, keepListed } =
    useCalendar();
  const { list, onListLayout, onHeaderLayout, reveal } =
    useRevealRows<CalendarRow>();
  const showDay = useCallback(
    (day: Day) => {
      choose(day);
      reveal();
    },
    [choose, reveal],
  );
  const isPast = chosen < today;

  function headingOf({ shift: { callTime }, own }: CalendarRow): string {
    return dayOf(callTime, format.zone) < chosen
      ? t('calendar.since', { date: format.date(callTime) })
      : t(own ? 'calendar.own' : 'calendar.open');
  }

  return (
    <SyncedScreen
      title={t('calendar.title')}
      action={
        chosen !== today && (
          <TodayButton today={today} onPress={() => choose(today)} />
        )
      }
      footer={
        !isPast &&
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
      <KeepListedContext value={keepListed}>
        <HeadedList
          ref={list}
          data={rows}
          initialNumToRender={2}
          headingOf={headingOf}
          renderRow={renderRow}
          onLayout={onListLayout}
          ListHeaderComponentStyle={null}
          ListHeaderComponent={
            <Stack gap="md" onLayout={onHeaderLayout}>
              <MonthBar today={today} chosen={chosen} onChoose={choose} />
              <MonthGrid
                days={days}
                today={today}
                chosen={chosen}
                onChoose={showDay}
              />
              <DayHeading
                day={chosen}
                timeOff={timeOff}
                firstShift={rows[0]?.shift}
              />
            </Stack>
          }
          empty={
            !timeOff && (
              <Text color="muted">
                {t(isPast ? 'calendar.emptyPast' : 'calendar.empty')}
              </Text>
            )
          }
        />
      </KeepListedContext>
    </SyncedScreen>
  );
}
