import { StyleSheet, type TextStyle } from 'react-native';
import { type Palette, PALETTES } from './palettes';
import { useTheme } from './theme';

type ByColor = Partial<Record<keyof Palette, TextStyle>>;

interface ColorStyles {
  inks: ByColor;
  fills: ByColor;
}

function stylesOf(palette: Palette): ColorStyles {
  const setting = (property: 'color' | 'backgroundColor'): ByColor =>
    StyleSheet.create(
      Object.fromEntries(
        Object.entries(palette).map(([name, color]) => [
          name,
          { [property]: color },
        ]),
      ),
    );
  return { inks: setting('color'), fills: setting('backgroundColor') };
}

const [DARK, LIGHT] = [stylesOf(PALETTES.dark), stylesOf(PALETTES.light)];

/** The theme's colours as styles that are made once, for the parts that a screen has many of. */
export function useColorStyles(): ColorStyles {
  return useTheme().dark ? DARK : LIGHT;
}
