import type { UseQueryResult } from '@tanstack/react-query';
import { useParams } from '@tanstack/react-router';
import { type ComponentProps, Fragment, type ReactNode } from 'react';
import { Loaded } from '../../components/feedback/Loaded';
import { MissingState } from '../../components/feedback/MissingState';
import { RouteDrawer } from '../../components/overlays/RouteDrawer';

interface ListedRecordDrawerProps<Item> {
  query: UseQueryResult<Item[]>;
  titles: { adding: string; editing: string };
  size?: ComponentProps<typeof RouteDrawer>['size'];
  /** The form, given no record when the address ends in `new`. */
  children: (record: Item | undefined, all: Item[]) => ReactNode;
}

/** The drawer that adds to one of Settings' short lists, or edits the record that its address names. */
export function ListedRecordDrawer<Item extends { id: string }>({
  query,
  titles,
  size,
  children,
}: ListedRecordDrawerProps<Item>): React.JSX.Element {
  const { id } = useParams({ strict: false });
  return (
    <RouteDrawer
      title={id === 'new' ? titles.adding : titles.editing}
      size={size}
    >
      <Loaded query={query}>
        {all => {
          const record = all.find(item => item.id === id);
          return record || id === 'new' ? (
            <Fragment key={id}>{children(record, all)}</Fragment>
          ) : (
            <MissingState />
          );
        }}
      </Loaded>
    </RouteDrawer>
  );
}
