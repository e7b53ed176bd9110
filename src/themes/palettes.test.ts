import { expect, it } from 'vitest';
import { PALETTES } from './palettes';

function luminance(hex: string) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const TONES = ['muted', 'accent', 'warning', 'danger', 'info'];
const PAIRS = [
  ...['page', 'bar', 'card', 'field', 'raised'].flatMap(ground =>
    ['text', ...TONES].map(ink => [ink, ground]),
  ),
  ...TONES.flatMap(tone =>
    ['text', 'muted', tone].map(ink => [ink, `${tone}Tint`]),
  ),
  ['onAccent', 'accentFill'],
  ['text', 'control'],
];

it.each(Object.entries(PALETTES))(
  'gives all %s text a contrast of 4.5',
  (_, palette) => {
    const faint = PAIRS.filter(([ink, ground]) => {
      const ratio = luminance(palette[ink]) / luminance(palette[ground]);
      return Math.max(ratio, 1 / ratio) < 4.5;
    });
    expect(faint).toEqual([]);
  },
);
