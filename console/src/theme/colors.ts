import type {
  CSSVariablesResolver,
  VariantColorsResolver,
} from '@mantine/core';
import {
  type Palette,
  PALETTES,
  type Tone,
} from '../../../src/themes/palettes';

export type { Tone };

const TONES = [
  'muted',
  'accent',
  'warning',
  'danger',
  'info',
] as const satisfies Tone[];

const { dark, light } = PALETTES;

/** A desk needs more grounds than a phone: the frame, the page set into it, and what floats above. */
const GROUNDS = {
  dark: {
    frame: dark.page,
    surface: dark.bar,
    card: dark.raised,
    raised: dark.raised,
    hover: 'rgba(255, 255, 255, 0.055)',
    shadow: 'rgba(0, 0, 0, 0.6)',
  },
  light: {
    frame: light.bar,
    surface: light.page,
    card: '#FAFAFA',
    raised: light.raised,
    hover: 'rgba(0, 0, 0, 0.04)',
    shadow: 'rgba(0, 0, 0, 0.12)',
  },
};

function tokensOf(
  palette: Palette,
  grounds: Record<string, string>,
): Record<string, string> {
  const tokens = {
    ...grounds,
    field: palette.field,
    control: palette.control,
    line: palette.mutedTint,
    'line-strong': palette.line,
    scrim: palette.scrim,
    text: palette.text,
    'accent-fill': palette.accentFill,
    'on-accent': palette.onAccent,
  };
  return Object.fromEntries([
    ...Object.entries(tokens).map(([name, value]) => [`--${name}`, value]),
    ...TONES.flatMap(tone => [
      [`--${tone}`, palette[tone]],
      [`--${tone}-tint`, palette[`${tone}Tint`]],
    ]),
  ]);
}

/** Mantine's own variables, each pointed at one of ours. */
const MANTINE_ROLES = Object.fromEntries(
  Object.entries({
    body: 'surface',
    text: 'text',
    bright: 'text',
    dimmed: 'muted',
    placeholder: 'muted',
    anchor: 'accent',
    error: 'danger',
    default: 'surface',
    'default-hover': 'hover',
    'default-color': 'text',
    'default-border': 'line',
    disabled: 'field',
    ...Object.fromEntries(
      TONES.flatMap(tone => [
        [`${tone}-text`, tone],
        [`${tone}-outline`, tone],
        [`${tone}-light-color`, tone],
        [`${tone}-light`, `${tone}-tint`],
        [`${tone}-light-hover`, `${tone}-tint`],
        [`${tone}-filled`, tone === 'accent' ? 'accent-fill' : tone],
      ]),
    ),
  }).map(([role, token]) => [`--mantine-color-${role}`, `var(--${token})`]),
);

export const resolveVariables: CSSVariablesResolver = () => ({
  variables: {},
  dark: { ...tokensOf(dark, GROUNDS.dark), ...MANTINE_ROLES },
  light: { ...tokensOf(light, GROUNDS.light), ...MANTINE_ROLES },
});

/** Mantine's components take their greys from these, lightest first. */
export const GREYS = {
  dark: [
    dark.text,
    '#D0D0D0',
    dark.muted,
    '#7A7A7A',
    dark.line,
    dark.mutedTint,
    dark.field,
    dark.raised,
    dark.bar,
    dark.page,
  ],
  gray: [
    light.card,
    light.field,
    light.mutedTint,
    light.line,
    '#CFCFCF',
    '#8A8A8A',
    light.muted,
    '#454545',
    '#2C2C2C',
    light.text,
  ],
} as const;

export const FILLS = TONES.map(tone => [tone, dark[tone]] as const);

const CLEAR = '1px solid transparent';

function shaded(color: string): string {
  return `color-mix(in srgb, ${color}, var(--text) 8%)`;
}

/** `filled` is the main action, `default` any other, and `light` and `subtle` take a tone. */
export const resolveVariant: VariantColorsResolver = ({
  variant,
  color = 'accent',
}) => {
  // Mantine's own buttons, such as a password's eye, insist on `gray`.
  const tone = `var(--${color === 'gray' ? 'muted' : color})`;
  switch (variant) {
    case 'filled': {
      const [background, text] =
        color === 'accent'
          ? ['var(--accent-fill)', 'var(--on-accent)']
          : [tone, 'var(--surface)'];
      return {
        background,
        hover: shaded(background),
        color: text,
        border: CLEAR,
      };
    }
    case 'light': {
      const background = `var(--${color}-tint)`;
      return { background, hover: background, color: tone, border: CLEAR };
    }
    case 'subtle':
    case 'transparent':
      return {
        background: 'transparent',
        hover: 'var(--hover)',
        color: tone,
        border: CLEAR,
      };
    default:
      return {
        background: 'var(--raised)',
        hover: shaded('var(--raised)'),
        color: 'var(--text)',
        border: '1px solid var(--line-strong)',
      };
  }
};
