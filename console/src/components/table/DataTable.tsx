import { useUncontrolled } from '@mantine/hooks';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useLanguage } from '../../lib/i18n';
import type { List } from '../../lib/list';
import { ErrorState } from '../feedback/ErrorState';
import { LoadingState } from '../feedback/LoadingState';
import { BulkBar } from './BulkBar';
import { type Column, sortRows } from './columns';
import classes from './DataTable.module.css';
import { useSelection } from './selection';
import { TableFooter } from './TableFooter';
import { TableGrid } from './TableGrid';

type Identified<Row> =
  | { idOf: (row: Row) => string }
  | (Row extends { id: string } ? { idOf?: undefined } : never);

export interface DataTableProps<Row> {
  /** Names the table to a screen reader, and the exported file. */
  label: string;
  list: List<Row>;
  /** The first one's value names the row. */
  columns: Column<Row>[];
  /** The exported file's, where they differ. */
  exportColumns?: Column<Row>[];
  /** Shown in place of no rows. */
  empty: ReactNode;
  /** A click on a row, or Enter. */
  onOpen?: (row: Row) => void;
  /** The row that is open beside the table. It is marked and kept in view, and the arrows open its neighbours. */
  openId?: string;
  /** Makes rows selectable, and fills the bar that then appears. */
  bulkActions?: (selected: Row[], clear: () => void) => ReactNode;
  /** A column's id, after a `-` for descending. Give it with `onSort` to keep it in the address. */
  sort?: string;
  onSort?: (sort: string) => void;
  /** The list already comes in that order. Otherwise sorting reads every page, and is done here. */
  sortedByServer?: boolean;
}

/** A dense table with its loading, empty and error states. Arrows move, Enter opens and Space selects. */
export function DataTable<Row>(
  props: DataTableProps<Row> & Identified<NoInfer<Row>>,
): React.JSX.Element {
  const { label, list, columns, empty, onOpen, bulkActions, sortedByServer } =
    props;
  const { idOf = (row: Row) => (row as { id: string }).id } = props as {
    idOf?: (row: Row) => string;
  };
  const language = useLanguage();
  const [sort, setSort] = useUncontrolled({
    value: props.onSort && (props.sort ?? ''),
    defaultValue: props.sort ?? '',
    onChange: props.onSort,
  });
  const ownSort = sortedByServer ? '' : sort;
  const rows = useMemo(
    () => sortRows(list.rows ?? [], columns, ownSort, language),
    [list.rows, columns, ownSort, language],
  );
  const selection = useSelection(rows, idOf, list.loadMore);

  useEffect(() => {
    if (ownSort) {
      list.loadMore?.();
    }
  }, [ownSort, list]);

  return (
    <div
      className={classes.frame}
      data-table
      aria-busy={list.isOutdated || undefined}
    >
      {!list.rows &&
        (list.error ? (
          <ErrorState error={list.error} onRetry={list.retry} />
        ) : (
          <LoadingState />
        ))}
      {list.rows?.length === 0 && empty}
      {rows.length > 0 && (
        <>
          <TableGrid
            label={label}
            rows={rows}
            columns={columns}
            idOf={idOf}
            sort={sort}
            onSort={setSort}
            onOpen={onOpen}
            openId={props.openId}
            loadMore={list.loadMore}
            selection={bulkActions && selection}
          />
          {bulkActions && (
            <BulkBar count={selection.rows.length} onClear={selection.clear}>
              {bulkActions(selection.rows, selection.clear)}
            </BulkBar>
          )}
          <TableFooter
            label={label}
            list={list}
            columns={columns}
            exportColumns={props.exportColumns ?? columns}
            sort={ownSort}
          />
        </>
      )}
    </div>
  );
}
