import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_SCALE, space, typography } from '../../themes/metrics';
import { useFontScale } from '../../themes/text-scaling';
import { useTheme } from '../../themes/theme';
import type { Glyph } from '../text/Icon';
import { LeadingIcon } from '../text/LeadingIcon';
import { Field, type Labelling } from './Field';
import { FieldBox } from './FieldBox';

const MULTILINE_HEIGHT = 96;

export interface TextFieldProps
  extends Labelling, Omit<TextInputProps, 'onChange' | 'style'> {
  onChange: (text: string) => void;
  icon?: Glyph;
  /** A unit or an icon button, at the right. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  optional,
  hint,
  error,
  attempt,
  value = '',
  onChange,
  icon,
  trailing,
  ...input
}: TextFieldProps): React.JSX.Element {
  const { colors, dark } = useTheme();
  const scale = Math.min(useFontScale(), MAX_SCALE);
  const [focused, setFocused] = useState(false);
  return (
    <Field
      label={label}
      optional={optional}
      hint={hint}
      error={error}
      attempt={attempt}
    >
      <FieldBox focused={focused} faulty={Boolean(error)}>
        {icon && <LeadingIcon glyph={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_SCALE}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          // iOS lifts a box of several lines above the keyboard only if the box does not scroll.
          scrollEnabled={!input.multiline}
          {...input}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            input.multiline && [
              styles.multiline,
              { minHeight: MULTILINE_HEIGHT * scale },
            ],
            { color: colors.text },
          ]}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.md,
    paddingLeft: 0,
    paddingRight: space.sm,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top' },
});
