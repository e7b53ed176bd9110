import { type Day, mileageOn } from '@callmark/contract';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { selectPayRules } from '../../redux/selectors/records';

/** 42.5 mi, in the unit that the agency paid by on that day. */
export function useDistanceWords(): (expense: {
  distance: string | null;
  date: Day;
}) => string | null {
  const format = useFormat();
  const payRules = useAppSelector(selectPayRules);
  return ({ distance, date }) =>
    distance &&
    [format.number(distance), mileageOn(payRules, date)?.unit]
      .filter(Boolean)
      .join(' ');
}
