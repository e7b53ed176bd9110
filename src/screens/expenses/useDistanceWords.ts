import { type Day, mileageOn, WORDING } from '@callmark/contract';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { selectPayRules } from '../../redux/selectors/records';

/** 42.5 mi, in the unit that the agency paid by on that day. */
export function useDistanceWords(): (expense: {
  distance: string | null;
  date: Day;
}) => string | null {
  const { locale } = WORDING[useFormat().language];
  const payRules = useAppSelector(selectPayRules);
  return ({ distance, date }) =>
    distance &&
    [Number(distance).toLocaleString(locale), mileageOn(payRules, date)?.unit]
      .filter(Boolean)
      .join(' ');
}
