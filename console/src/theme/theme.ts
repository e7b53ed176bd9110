import { colorsTuple, createTheme } from '@mantine/core';
import { FILLS, GREYS, resolveVariant } from './colors';

const FONT = "'Inter Variable', system-ui, sans-serif";

const FIELD = { variant: 'filled' };
const LIST = {
  checkIconPosition: 'right',
  comboboxProps: { withinPortal: false, floatingStrategy: 'fixed' },
};

/** By component's name, so that the theme pulls none of them into the first download. */
const DEFAULT_PROPS = {
  ActionIcon: { variant: 'subtle', color: 'muted', radius: 'xl', size: 32 },
  Anchor: { fw: 500, inherit: true },
  Autocomplete: { comboboxProps: LIST.comboboxProps },
  Button: { radius: 'xl' },
  Checkbox: { radius: 'xs', size: 'xs' },
  Input: FIELD,
  InputBase: FIELD,
  InputWrapper: {
    inputWrapperOrder: ['label', 'input', 'error', 'description'],
  },
  Loader: { size: 'sm', color: 'muted' },
  Menu: {
    position: 'bottom-end',
    withinPortal: false,
    floatingStrategy: 'fixed',
    withInitialFocusPlaceholder: false,
  },
  MultiSelect: LIST,
  NumberInput: {
    hideControls: true,
    allowDecimal: false,
    allowNegative: false,
    clampBehavior: 'none',
  },
  Radio: { size: 'xs' },
  SegmentedControl: { radius: 'xl', withItemsBorders: false },
  Select: { ...LIST, allowDeselect: false },
  Switch: { withThumbIndicator: false },
  TagsInput: { comboboxProps: LIST.comboboxProps },
  Textarea: { autosize: true, minRows: 2, maxRows: 12 },
  Tooltip: {
    openDelay: 400,
    events: { hover: true, focus: true, touch: false },
  },
};

export const theme = createTheme({
  colors: {
    ...GREYS,
    ...Object.fromEntries(
      FILLS.map(([tone, fill]) => [tone, colorsTuple(fill)]),
    ),
  },
  primaryColor: 'accent',
  autoContrast: true,
  variantColorResolver: resolveVariant,
  cursorType: 'pointer',
  respectReducedMotion: true,
  fontFamily: FONT,
  fontSizes: {
    xs: '0.75rem',
    sm: '0.8125rem',
    md: '0.875rem',
    lg: '1rem',
    xl: '1.25rem',
  },
  lineHeights: { xs: '1.35', sm: '1.45', md: '1.45', lg: '1.4', xl: '1.3' },
  headings: {
    fontFamily: FONT,
    fontWeight: '600',
    sizes: {
      h1: { fontSize: '1.25rem', lineHeight: '1.4' },
      h2: { fontSize: '0.9375rem', lineHeight: '1.4' },
      h3: { fontSize: '0.875rem', lineHeight: '1.4' },
    },
  },
  spacing: {
    xs: '0.5rem',
    sm: '0.75rem',
    md: '1rem',
    lg: '1.5rem',
    xl: '2rem',
  },
  radius: { xs: '4px', sm: '6px', md: '8px', lg: '12px', xl: '999px' },
  defaultRadius: 'md',
  components: Object.fromEntries(
    Object.entries(DEFAULT_PROPS).map(([name, defaultProps]) => [
      name,
      { defaultProps },
    ]),
  ),
});
