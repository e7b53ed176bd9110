import { type Day, dayOf } from '@callmark/contract';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { HeadedList } from '../../components/layout/HeadedList';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { OpenShiftCard } from '../shifts/open/OpenShiftCard';
import { ShiftRow } from '../shifts/parts/ShiftRow';
import { KeepListedContext } from '../shifts/parts/useApplying';
import { DayHeading } from './DayHeading';
import { MonthBar } from './MonthBar';
import { MonthGrid } from './MonthGrid';
import { type CalendarRow, useCalendar } from './useCalendar';
import { useRevealRows } from './useRevealRows';

function renderRow({ shift, own }: CalendarRow): React.JSX.Element {
  return own ? <ShiftRow shift={shift} /> : <OpenShiftCard shift={shift} />;
}

interface CalendarListProps {
  today: Day;
  chosen: Day;
  choose: (day: Day) => void;
}

/** The month, and beneath it the chosen day's shifts. */
export const CalendarList = memo(function CalendarListView({
  today,
  chosen,
  choose,
}: CalendarListProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const { days, timeOff, rows, keepListed } = useCalendar(chosen);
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
            <MonthBar today={today} onChoose={choose} />
            <MonthGrid
              days={days}
              today={today}
              month={chosen}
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
  );
});
