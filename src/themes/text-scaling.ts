import { type ComponentType, createContext, use } from 'react';
import { Text, type TextProps, useWindowDimensions } from 'react-native';

export interface TextScaling {
  Text: ComponentType<TextProps>;
  /** How far that `Text` enlarges words, beyond the system's own setting. */
  scale: number;
}

export const TextScalingContext = createContext<TextScaling>({
  Text,
  scale: 1,
});

export function useFontScale(): number {
  return useWindowDimensions().fontScale * use(TextScalingContext).scale;
}
