import { dayOf } from '@callmark/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useMeasures } from '../../hooks/useMeasures';
import { useNow } from '../../hooks/useNow';
import { SectionHeader } from '../headers/SectionHeader';
import { Stack } from './Stack';
import { SyncedList } from './SyncedList';

interface DayListProps<Item extends { id: string }> extends Omit<
  ComponentProps<typeof SyncedList<Item>>,
  'renderItem'
> {
  /** In order of `momentOf`, either way. */
  data: readonly Item[];
  momentOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

/** A list with a heading over each day. Days are worked out only for the rows that are drawn. */
export function DayList<Item extends { id: string }>({
  momentOf,
  renderRow,
  ...list
}: DayListProps<Item>): React.JSX.Element {
  const { zone } = useFormat();
  const { dayName } = useMeasures();
  const now = useNow();
  const dayOfItem = (item?: Item): string | undefined =>
    item && dayOf(momentOf(item), zone);
  return (
    <SyncedList
      {...list}
      renderItem={({ item, index }) => (
        <Stack gap="sm">
          {dayOfItem(item) !== dayOfItem(list.data[index - 1]) && (
            <SectionHeader title={dayName(momentOf(item), now)} />
          )}
          {renderRow(item)}
        </Stack>
      )}
    />
  );
}
