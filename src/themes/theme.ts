import { createContext, use } from 'react';
import { type Palette, PALETTES } from './palettes';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export interface Theme {
  dark: boolean;
  colors: Palette;
}

export const THEMES: Record<'dark' | 'light', Theme> = {
  dark: { dark: true, colors: PALETTES.dark },
  light: { dark: false, colors: PALETTES.light },
};

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}
