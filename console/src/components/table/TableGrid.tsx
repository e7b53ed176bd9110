import { useElementScrollRestoration } from '@tanstack/react-router';
import { useVirtualizer } from '@tanstack/react-virtual';
import {
  type KeyboardEvent,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { Column } from './columns';
import classes from './DataTable.module.css';
import type { Selection } from './selection';
import { TableHead } from './TableHead';
import { TableRow } from './TableRow';

const ROW_HEIGHT = 44;
const CHECKBOX_WIDTH = 40;
const MIN_COLUMN_WIDTH = 130;
/** Up to this many rows are all drawn, so that the browser can find and print them. */
const ALWAYS_DRAWN = 100;
/** Of a longer list, this many are drawn on each side of those in view. */
const OVERSCAN = 12;
/** The next page is fetched once the last row in view is this near the end. */
const LOOKAHEAD = 20;

const STEPS: Record<string, number> = {
  ArrowDown: 1,
  j: 1,
  ArrowUp: -1,
  k: -1,
  PageDown: 10,
  PageUp: -10,
  End: Infinity,
  Home: -Infinity,
};

interface TableGridProps<Row> {
  label: string;
  rows: Row[];
  columns: Column<Row>[];
  idOf: (row: Row) => string;
  sort: string;
  onSort: (sort: string) => void;
  onOpen: ((row: Row) => void) | undefined;
  openId: string | undefined;
  loadMore: (() => void) | undefined;
  selection: Selection<Row> | undefined;
}

/** The scrolling part of a `DataTable`. Of a long list it draws only the rows in view. */
export function TableGrid<Row>({
  label,
  rows,
  columns,
  idOf,
  sort,
  onSort,
  onOpen,
  openId,
  loadMore,
  selection,
}: TableGridProps<Row>): React.JSX.Element {
  const scroller = useRef<HTMLDivElement>(null);
  const scrollId = columns.map(({ id }) => id).join('-');
  const [width, setWidth] = useState(0);
  const [current, setCurrent] = useState(0);
  const indexToFocus = useRef<number | null>(null);
  // The rows in view are painted before any other is drawn.
  const isPainted = useDeferredValue(true, false);
  const outOfView = rows.length > ALWAYS_DRAWN ? OVERSCAN : ALWAYS_DRAWN;
  const virtualizer = useVirtualizer({
    count: rows.length,
    getScrollElement: () => scroller.current,
    estimateSize: () => ROW_HEIGHT,
    overscan: isPainted ? outOfView : 0,
    scrollPaddingEnd: ROW_HEIGHT,
    initialOffset: useElementScrollRestoration({ id: scrollId })?.scrollY,
    useFlushSync: false,
  });
  const drawn = virtualizer.getVirtualItems();
  const isNearEnd =
    (virtualizer.range?.endIndex ?? 0) >= rows.length - LOOKAHEAD;
  const shown = useMemo(
    () => columns.filter(({ hideBelow = 0 }) => width >= hideBelow),
    [columns, width],
  );
  const openIndex = openId ? rows.findIndex(row => idOf(row) === openId) : -1;
  const tabStop = drawn.some(({ index }) => index === current)
    ? current
    : virtualizer.range?.startIndex;

  useLayoutEffect(() => {
    const element = scroller.current as HTMLElement;
    const observer = new ResizeObserver(() => setWidth(element.offsetWidth));
    observer.observe(element);
    setWidth(element.offsetWidth);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    if (isNearEnd) {
      loadMore?.();
    }
  }, [isNearEnd, loadMore]);

  useEffect(() => {
    if (openIndex >= 0) {
      indexToFocus.current = scroller.current?.querySelector('tr:focus')
        ? openIndex
        : null;
      setCurrent(openIndex);
      virtualizer.scrollToIndex(openIndex);
    }
  }, [openIndex, virtualizer]);

  // A far row is drawn only some renders after the key that leads to it.
  useEffect(() => {
    const index = openIndex < 0 ? current : openIndex;
    const row =
      indexToFocus.current === index &&
      scroller.current?.querySelector<HTMLElement>(`tr[data-index="${index}"]`);
    if (row) {
      indexToFocus.current = null;
      row.focus({ preventScroll: true });
    }
  });

  function move(event: KeyboardEvent): void {
    const step = STEPS[event.key];
    if (
      step &&
      event.target instanceof HTMLTableRowElement &&
      !event.ctrlKey &&
      !event.metaKey
    ) {
      event.preventDefault();
      const next = Math.max(0, Math.min(current + step, rows.length - 1));
      indexToFocus.current = next === current ? null : next;
      setCurrent(next);
      virtualizer.scrollToIndex(next);
      if (openId) {
        onOpen?.(rows[next] as Row);
      }
    }
  }

  return (
    <div
      ref={scroller}
      className={classes.scroller}
      data-scroll-restoration-id={scrollId}
    >
      <table
        className={classes.table}
        aria-label={label}
        aria-rowcount={loadMore ? -1 : rows.length + 1}
        style={{
          minWidth: shown.reduce(
            (sum, column) => sum + (column.width ?? MIN_COLUMN_WIDTH),
            selection ? CHECKBOX_WIDTH : 0,
          ),
        }}
      >
        <TableHead
          columns={shown}
          sort={sort}
          onSort={onSort}
          selection={selection}
          rowCount={rows.length}
        />
        <tbody onKeyDown={move}>
          <tr aria-hidden style={{ height: drawn[0]?.start }} />
          {drawn.map(({ index }) => {
            const row = rows[index] as Row;
            return (
              <TableRow
                key={idOf(row)}
                ref={virtualizer.measureElement}
                row={row}
                index={index}
                columns={shown}
                isTabStop={index === tabStop}
                isOpen={index === openIndex}
                selection={selection}
                onOpen={onOpen}
                onFocus={setCurrent}
              />
            );
          })}
          <tr
            aria-hidden
            style={{
              height: virtualizer.getTotalSize() - (drawn.at(-1)?.end ?? 0),
            }}
          />
        </tbody>
      </table>
    </div>
  );
}
