import type { TextStyle } from 'react-native';

/** A 4-point grid. */
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  card: 12,
  sheet: 24,
  /** A pill round one line of any size, which does not become an oval round two. */
  control: 30,
  pill: 999,
} as const;

/** The smallest size of anything that can be tapped. */
export const TARGET = 44;

/** The longest that a double tap's second tap comes after its first. */
export const DOUBLE_TAP_MS = 350;

export const HEADER_HEIGHT = TARGET + space.lg;

/** How far the phone's text size setting may enlarge words. */
export const MAX_SCALE = 2;

/** The same for a screen's footer, which must leave room for its body. */
export const FOOTER_SCALE = 1.5;

/** The same for what lies over a screen, or shares its width. */
export const TIGHT_SCALE = 1.3;

export const typography = {
  display: {
    fontSize: 30,
    lineHeight: 36,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  title: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
