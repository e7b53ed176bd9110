import { Appearance } from 'react-native';
import { type Palette, PALETTES } from '../../src/themes/palettes';
import { readWorld, watchWorld } from './world';

function followAppearance(): void {
  Appearance.setColorScheme(readWorld().appearance);
}

/** Offers the app's colours to style sheets, as `--card` and so on, in the world's scheme. */
export function applyTheme(): void {
  const { light, dark } = PALETTES;
  for (const name of Object.keys(dark) as (keyof Palette)[]) {
    document.documentElement.style.setProperty(
      `--${name}`,
      `light-dark(${light[name]}, ${dark[name]})`,
    );
  }
  followAppearance();
  watchWorld('appearance', followAppearance);
}
