import { type ComponentType, createContext, use } from 'react';
import { Text, type TextProps, useWindowDimensions } from 'react-native';

export interface Lettering {
  Text: ComponentType<TextProps>;
  /** How far that `Text` enlarges words, beyond the system's own setting. */
  scale: number;
}

export const LetteringContext = createContext<Lettering>({ Text, scale: 1 });

export function useFontScale(): number {
  return useWindowDimensions().fontScale * use(LetteringContext).scale;
}
