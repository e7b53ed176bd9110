import { LIMITS, type ToDo } from '@callmark/contract';
import { useLocation, useNavigate, useParams } from '@tanstack/react-router';
import { useCallback, useEffect, useState } from 'react';
import type { List } from '../../lib/list';
import { successorOf } from './successor';

export interface CurrentItem {
  item: ToDo | undefined;
  /** It stands beside the list, and not in a drawer over it. */
  isBeside: boolean;
  open: (item: ToDo) => void;
  /** Each is undefined at its end of the list. */
  openPrevious?: () => void;
  openNext?: () => void;
}

const NO_ROWS: ToDo[] = [];

/**
 * The item that the address names. Once anybody decides it, the address moves on to the next.
 * Beside the list one is always open, and it stays open whatever arrives above it.
 */
export function useCurrentItem(
  { rows = NO_ROWS, loadMore, isOutdated }: List<ToDo>,
  isBeside: boolean,
): CurrentItem {
  const navigate = useNavigate();
  const { id } = useParams({ strict: false });
  // The page stays on screen while the next one's code loads, and must not take the address back.
  const isLeaving = useLocation({
    select: ({ pathname }) => !pathname.includes('/to-do'),
  });
  const named = rows.find(row => row.id === id);
  const [lastHeld, setLastHeld] = useState(NO_ROWS);
  if (named && lastHeld !== rows) {
    setLastHeld(rows);
  }

  // After a reload, it may lie beyond the first page.
  const mayBeFurther =
    id &&
    !named &&
    !lastHeld.some(row => row.id === id) &&
    rows.length < LIMITS.pageSize;
  const seek = mayBeFurther ? loadMore : undefined;
  const isSettled = rows !== NO_ROWS && !isOutdated && !seek;
  const item =
    named ??
    (id ? successorOf(id, lastHeld, rows) : undefined) ??
    (isBeside && isSettled ? rows[0] : undefined);

  const show = useCallback(
    (shown: string | undefined, replace: boolean) =>
      navigate({
        ...(shown
          ? { to: '/to-do/$id', params: { id: shown } }
          : { to: '/to-do' }),
        search: true,
        resetScroll: false,
        replace,
      }),
    [navigate],
  );
  const shownId = item?.id;
  useEffect(() => {
    seek?.();
  }, [seek]);
  useEffect(() => {
    if (isSettled && !isLeaving && shownId !== id) {
      void show(shownId, true);
    }
  }, [isSettled, isLeaving, shownId, id, show]);

  const open = (row: ToDo): Promise<void> => show(row.id, id !== undefined);
  function stepBy(offset: number): (() => void) | undefined {
    const row = item && rows[rows.indexOf(item) + offset];
    return row && (() => open(row));
  }
  return {
    item,
    isBeside,
    open,
    openPrevious: stepBy(-1),
    openNext: stepBy(1),
  };
}
