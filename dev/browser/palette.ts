import { type Palette, PALETTES } from '../../src/themes/palettes';

/** Offers the app's colours to style sheets, as `--card`, `--accentFill` and so on. */
export function applyPalette(): void {
  const { light, dark } = PALETTES;
  for (const name of Object.keys(dark) as (keyof Palette)[]) {
    document.documentElement.style.setProperty(
      `--${name}`,
      `light-dark(${light[name]}, ${dark[name]})`,
    );
  }
}
