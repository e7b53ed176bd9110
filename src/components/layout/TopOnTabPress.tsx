import { useScrollToTop } from '@react-navigation/native';
import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';

interface TopOnTabPressProps {
  scroller: RefObject<ScrollView | null>;
}

/** A component, since the hook throws on a screen that lies outside any navigator, as the lock does. */
export function TopOnTabPress({ scroller }: TopOnTabPressProps): null {
  useScrollToTop(scroller);
  return null;
}
