import { type ComponentType, createContext, use } from 'react';
import { Text, type TextProps, useWindowDimensions } from 'react-native';
import { MAX_SCALE } from './metrics';

export interface TextScaling {
  Text: ComponentType<TextProps>;
  /** How far that `Text` enlarges words, beyond the system's own setting. */
  scale: number;
}

export const TextScalingContext = createContext<TextScaling>({
  Text,
  scale: 1,
});

/** Lowers how far the words inside it may grow. */
export const MaxScaleContext = createContext(MAX_SCALE);

export function useFontScale(): number {
  return useWindowDimensions().fontScale * use(TextScalingContext).scale;
}
