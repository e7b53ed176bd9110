import { addDays } from '@callmark/contract';
import { useFormat } from '../../hooks/useFormat';
import { capitalised } from '../../utils/capitalised';

const A_SUNDAY = '2023-01-01';

export function useWeekdayName(): (
  weekday: number,
  style?: 'weekday' | 'weekdayShort',
) => string {
  const format = useFormat();
  return (weekday, style = 'weekday') =>
    capitalised(format.day(addDays(A_SUNDAY, weekday), style));
}
