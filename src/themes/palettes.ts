const dark = {
  page: '#000000',
  bar: '#111111',
  card: '#1C1C1C',
  field: '#222222',
  /** A bottom sheet or banner, which must stand out from the page beneath. */
  raised: '#161616',
  /** A secondary button, which must show on the page and on a card. */
  control: '#303030',
  line: '#343434',
  scrim: 'rgba(0, 0, 0, 0.72)',
  text: '#FFFFFF',
  muted: '#A8A8A8',
  accentFill: '#62C268',
  onAccent: '#06210A',
  accent: '#62C268',
  warning: '#F5B83D',
  danger: '#FF7A70',
  info: '#7AB8FF',
  mutedTint: '#2C2C2C',
  accentTint: '#17301A',
  warningTint: '#362A0E',
  dangerTint: '#3B1A17',
  infoTint: '#16283D',
};

export type Palette = typeof dark;

const light: Palette = {
  page: '#FFFFFF',
  bar: '#F5F5F5',
  card: '#F6F6F6',
  field: '#F1F1F1',
  raised: '#FFFFFF',
  control: '#E6E6E6',
  line: '#E0E0E0',
  scrim: 'rgba(0, 0, 0, 0.44)',
  text: '#000000',
  muted: '#5F5F5F',
  accentFill: '#62C268',
  onAccent: '#06210A',
  accent: '#1F7A2E',
  warning: '#8A5A00',
  danger: '#C62828',
  info: '#1B5FB3',
  mutedTint: '#E8E8E8',
  accentTint: '#E2F4E3',
  warningTint: '#FCEFD2',
  dangerTint: '#FDE9E7',
  infoTint: '#E2EDFB',
};

export const PALETTES = { dark, light };

/** A semantic colour, which has a text colour and a background tint. */
export type Tone = 'muted' | 'accent' | 'warning' | 'danger' | 'info';
