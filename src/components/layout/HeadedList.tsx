import type { ComponentProps, ReactNode } from 'react';
import { capitalised } from '../../utils/capitalised';
import { SectionHeader } from '../headers/SectionHeader';
import { Stack } from './Stack';
import { SyncedList } from './SyncedList';

interface HeadedListProps<Item extends { id: string }> extends Omit<
  ComponentProps<typeof SyncedList<Item>>,
  'renderItem'
> {
  /** Items that share a heading lie together. */
  data: readonly Item[];
  headingOf: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
}

/** A list in sections, whose headings are worked out only for the rows that are drawn. */
export function HeadedList<Item extends { id: string }>({
  headingOf,
  renderRow,
  ...list
}: HeadedListProps<Item>): React.JSX.Element {
  return (
    <SyncedList
      {...list}
      renderItem={({ item, index }) => {
        const heading = headingOf(item);
        const before = list.data[index - 1];
        return (
          <Stack gap="sm">
            {(!before || headingOf(before) !== heading) && (
              <SectionHeader title={capitalised(heading)} />
            )}
            {renderRow(item)}
          </Stack>
        );
      }}
    />
  );
}
