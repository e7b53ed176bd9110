import { LIMITS } from '@callmark/contract';
import { useEffect, useRef, useState } from 'react';

export interface Selection<Row> {
  rows: Row[];
  has: (row: Row) => boolean;
  /** With `extend`, every row since the last one toggled. */
  toggle: (index: number, extend: boolean) => void;
  selectAll: () => void;
  clear: () => void;
  /** Select all is still fetching the later pages. */
  isGathering: boolean;
}

/** A row that leaves the list leaves the selection, and one that arrives later is never in it unseen. */
export function useSelection<Row>(
  rows: Row[],
  idOf: (row: Row) => string,
  loadMore: (() => void) | undefined,
): Selection<Row> {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const [isGathering, setGathering] = useState(false);
  const anchor = useRef(0);
  const has = (row: Row): boolean => ids.has(idOf(row));
  const selected = ids.size > 0 ? rows.filter(has) : [];

  if (selected.length < ids.size) {
    setIds(new Set(selected.map(idOf)));
  }
  if (isGathering && (!loadMore || rows.length >= LIMITS.bulkItems)) {
    setGathering(false);
    setIds(new Set(rows.slice(0, LIMITS.bulkItems).map(idOf)));
  }
  useEffect(() => {
    if (isGathering) {
      loadMore?.();
    }
  }, [isGathering, loadMore]);

  return {
    rows: selected,
    has,
    isGathering,
    toggle(index, extend) {
      const from = extend ? anchor.current : index;
      const range = rows
        .slice(Math.min(from, index), Math.max(from, index) + 1)
        .map(idOf);
      const next = new Set(ids);
      const wasSelected = rows.slice(index, index + 1).some(has);
      range.forEach(id => (wasSelected ? next.delete(id) : next.add(id)));
      anchor.current = index;
      setIds(next);
    },
    selectAll: () => setGathering(true),
    clear() {
      setGathering(false);
      setIds(new Set());
    },
  };
}
