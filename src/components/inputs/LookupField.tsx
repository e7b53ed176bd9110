import { type ComponentProps, useState } from 'react';
import { type Lookup, LookupSheet } from '../sheets/LookupSheet';
import { PickerField } from './PickerField';

interface LookupFieldProps<Item> extends Omit<
  ComponentProps<typeof PickerField>,
  'onPress'
> {
  lookup: Lookup<Item>;
  value: string | null | undefined;
  onChange: (value: string) => void;
}

/** One of a list that may be too long to draw, chosen in a sheet. */
export function LookupField<Item>({
  lookup,
  value,
  onChange,
  ...field
}: LookupFieldProps<Item>): React.JSX.Element {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField {...field} onPress={() => setOpen(true)} />
      {open && (
        <LookupSheet
          title={field.label}
          lookup={lookup}
          value={value ?? undefined}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
