import {
  DatePickerInput,
  type DatePickerInputProps,
  type DatePickerType,
} from '@mantine/dates';
import 'dayjs/locale/es';
import { CalendarDays } from 'lucide-react';
import { useFormat } from '../../lib/format';
import { useT } from '../locale';
import classes from './DayInput.module.css';

const CONTROLS = [
  'nextMonth',
  'previousMonth',
  'nextYear',
  'previousYear',
  'nextDecade',
  'previousDecade',
] as const;

/**
 * Picks a day, a `range` or `multiple` days, each as `YYYY-MM-DD`, so no zone can shift
 * one. The day marked as today is the agency's.
 */
export function DayInput<Type extends DatePickerType = 'default'>(
  props: DatePickerInputProps<Type>,
): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const today = format.today();
  return (
    <DatePickerInput<Type>
      locale={format.language}
      leftSection={<CalendarDays />}
      leftSectionPointerEvents="none"
      classNames={{ day: classes.day }}
      defaultDate={[props.value].flat()[0] ?? today}
      getDayProps={day => ({
        'aria-current': day === today ? 'date' : undefined,
      })}
      getDayAriaLabel={day => format.day(day, 'dated')}
      valueFormatter={({ type, date }) => {
        const days = [date].flat().flatMap(day => (day ? String(day) : []));
        const [first, last] = days;
        return type === 'range' && first && last
          ? format.period(first, last)
          : days.map(day => format.day(day, 'dated')).join(', ');
      }}
      ariaLabels={Object.fromEntries(
        CONTROLS.map(control => [control, t(`calendar.${control}`)]),
      )}
      clearButtonProps={{ 'aria-label': t('common.clear') }}
      popoverProps={{
        withinPortal: false,
        floatingStrategy: 'fixed',
        withRoles: false,
      }}
      {...props}
    />
  );
}
