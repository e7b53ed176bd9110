import { useState } from 'react';
import { type Choice, ChoiceSheet } from '../sheets/ChoiceSheet';
import type { Glyph } from '../text/Icon';
import type { Labelling } from './Field';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends Labelling {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  icon?: Glyph;
}

/** One of many choices, made in a sheet. */
export function SelectField<Value>({
  choices,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): React.JSX.Element {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        text={choices.find(choice => choice.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={field.label}
          choices={choices}
          value={value}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
