import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 340;

/** On a narrow phone or under large text, decoration gives its room to the words. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
