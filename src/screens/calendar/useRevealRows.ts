import { type RefObject, useCallback, useRef } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';

/** Enough of the rows to show that they have changed. */
const PEEK = 120;

interface RevealRows<Item> {
  list: RefObject<FlatList<Item> | null>;
  onListLayout: (event: LayoutChangeEvent) => void;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  reveal: () => void;
}

/** Scrolls a list's first rows into view where its header fills the screen, as on a small phone. */
export function useRevealRows<Item>(): RevealRows<Item> {
  const animated = !useReducedMotion();
  const list = useRef<FlatList<Item>>(null);
  const heights = useRef({ list: 0, header: 0 });
  return {
    list,
    onListLayout({ nativeEvent }) {
      heights.current.list = nativeEvent.layout.height;
    },
    onHeaderLayout({ nativeEvent }) {
      heights.current.header = nativeEvent.layout.height;
    },
    reveal: useCallback(() => {
      const offset = heights.current.header + PEEK - heights.current.list;
      if (offset > 0) {
        list.current?.scrollToOffset({ offset, animated });
      }
    }, [animated]),
  };
}
