import { Checkbox, VisuallyHidden } from '@mantine/core';
import { ArrowDown, ArrowUp, ChevronsUpDown } from 'lucide-react';
import { useT } from '../locale';
import { type Column, isNumeric } from './columns';
import classes from './DataTable.module.css';
import type { Selection } from './selection';

const ARROWS = {
  ascending: ArrowUp,
  descending: ArrowDown,
  none: ChevronsUpDown,
};

function orderOf(id: string, sort: string): keyof typeof ARROWS {
  if (sort === id) {
    return 'ascending';
  }
  return sort === `-${id}` ? 'descending' : 'none';
}

interface TableHeadProps<Row> {
  columns: Column<Row>[];
  sort: string;
  onSort: (sort: string) => void;
  selection: Selection<Row> | undefined;
  rowCount: number;
}

export function TableHead<Row>({
  columns,
  sort,
  onSort,
  selection,
  rowCount,
}: TableHeadProps<Row>): React.JSX.Element {
  const t = useT();
  const selected = selection?.rows.length ?? 0;
  return (
    <thead>
      <tr aria-rowindex={1}>
        {selection && (
          <th className={classes.check}>
            <label>
              <VisuallyHidden>{t('table.selectAll')}</VisuallyHidden>
              <Checkbox
                checked={selected === rowCount || selection.isGathering}
                indeterminate={selected > 0 && selected < rowCount}
                onChange={
                  selected > 0 || selection.isGathering
                    ? selection.clear
                    : selection.selectAll
                }
              />
            </label>
          </th>
        )}
        {columns.map(column => {
          const { id, header, sortable, value, width } = column;
          const order = orderOf(id, sort);
          const Arrow = ARROWS[order];
          return (
            <th
              key={id}
              scope="col"
              style={{ width }}
              data-end={isNumeric(column) || undefined}
              aria-sort={sortable ? order : undefined}
            >
              {sortable && (
                <button
                  type="button"
                  className={classes.sort}
                  onClick={() => onSort(order === 'ascending' ? `-${id}` : id)}
                >
                  <span>{header}</span>
                  <Arrow size={12} />
                </button>
              )}
              {!sortable &&
                (value ? header : <VisuallyHidden>{header}</VisuallyHidden>)}
            </th>
          );
        })}
      </tr>
    </thead>
  );
}
