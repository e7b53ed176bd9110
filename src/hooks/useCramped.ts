import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../themes/lettering';

const ROOMY_WIDTH = 340;

/** On a narrow phone or under large text, decoration gives its room to the words. */
export function useCramped(): boolean {
  return useWindowDimensions().width / useFontScale() < ROOMY_WIDTH;
}
