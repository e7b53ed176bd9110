import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../themes/text-scaling';

const MIN_REGULAR_WIDTH = 340;

/** On a narrow phone or under large text, decoration gives its room to the words. */
export function useIsCompact(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}
