import type { ComponentProps } from 'react';
import { useMeasures } from '../../hooks/useMeasures';
import { useToday } from '../../hooks/useToday';
import { HeadedList } from './HeadedList';

interface DayListProps<Item extends { id: string }> extends Omit<
  ComponentProps<typeof HeadedList<Item>>,
  'headingOf'
> {
  /** The data is in this order, either way. */
  momentOf: (item: Item) => string;
}

/** A list with a heading over each day. */
export function DayList<Item extends { id: string }>({
  momentOf,
  ...list
}: DayListProps<Item>): React.JSX.Element {
  const { dayName } = useMeasures();
  const today = useToday();
  return (
    <HeadedList {...list} headingOf={item => dayName(momentOf(item), today)} />
  );
}
