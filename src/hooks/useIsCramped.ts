import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../themes/text-scaling';

const MIN_COMPACT_WIDTH = 240;

/** Tighter than compact: the text is so large that one long word fills a line. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_COMPACT_WIDTH;
}
