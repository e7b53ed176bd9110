import { Checkbox } from '@mantine/core';
import { type KeyboardEvent, memo, type MouseEvent, type Ref } from 'react';
import { useFormat } from '../../lib/format';
import { useT } from '../locale';
import { type Column, formatValue, isNumeric } from './columns';
import classes from './DataTable.module.css';
import type { Selection } from './selection';

interface TableRowProps<Row> {
  ref: Ref<HTMLTableRowElement>;
  row: Row;
  index: number;
  columns: Column<Row>[];
  isTabStop: boolean;
  isOpen: boolean;
  selection: Selection<Row> | undefined;
  onOpen: ((row: Row) => void) | undefined;
  onFocus: (index: number) => void;
}

function PlainRow<Row>({
  ref,
  row,
  index,
  columns,
  isTabStop,
  isOpen,
  selection,
  onOpen,
  onFocus,
}: TableRowProps<Row>): React.JSX.Element {
  const t = useT();
  const format = useFormat();

  function click({ target, currentTarget }: MouseEvent): void {
    const isOnRow =
      target instanceof Element &&
      target.closest(
        'tr, a, button, label, input, [role=menu], [role=listbox]',
      ) === currentTarget;
    // Dragging over a phone number to copy it opens nothing.
    if (isOnRow && !getSelection()?.toString()) {
      onOpen?.(row);
    }
  }

  function press(event: KeyboardEvent): void {
    if (event.target !== event.currentTarget) {
      return;
    }
    if (event.key === 'Enter') {
      onOpen?.(row);
    } else if (event.key === 'Escape') {
      selection?.clear();
    } else if (selection && [' ', 'x'].includes(event.key)) {
      event.preventDefault();
      selection.toggle(index, event.shiftKey);
    }
  }

  return (
    <tr
      ref={ref}
      className={classes.row}
      tabIndex={isTabStop ? 0 : -1}
      aria-rowindex={index + 2}
      aria-current={isOpen || undefined}
      data-index={index}
      data-opens={onOpen && true}
      data-selected={selection?.has(row) || undefined}
      onClick={click}
      onKeyDown={press}
      onFocus={() => onFocus(index)}
    >
      {selection && (
        <td className={classes.check}>
          <label>
            <Checkbox
              tabIndex={-1}
              aria-label={t('table.select', { name: columns[0]?.value?.(row) })}
              checked={selection.has(row)}
              onChange={({ nativeEvent }) =>
                selection.toggle(index, (nativeEvent as PointerEvent).shiftKey)
              }
            />
          </label>
        </td>
      )}
      {columns.map(column => {
        const text = column.cell
          ? undefined
          : formatValue(column.value?.(row), column.kind, format);
        return (
          <td
            key={column.id}
            title={column.kind ? undefined : text}
            data-kind={column.kind}
            data-end={isNumeric(column) || !column.value || undefined}
          >
            {column.cell?.(row) ?? text}
          </td>
        );
      })}
    </tr>
  );
}

/** Scrolling the table or measuring its rows draws none of them again. */
export const TableRow = memo(PlainRow) as typeof PlainRow;
