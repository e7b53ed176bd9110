import { TextInput, type TextInputProps } from '@mantine/core';
import { useState } from 'react';
import { useFormat } from '../../lib/format';
import { unitSection } from './unit';

const STORED = /^(-?\d+)\.(\d{1,2})$/;

interface DecimalInputProps extends TextInputProps {
  /** Shown at the end: `h`, `%` or a currency. */
  unit?: string;
}

/** Money, hours or a percentage. It stays text, which the contract reads with either decimal mark. A stored value is shown with the reader's. */
export function DecimalInput({
  unit,
  value,
  onChange,
  ...props
}: DecimalInputProps): React.JSX.Element {
  const mark = useFormat().decimal('0').charAt(1);
  const [typed, setTyped] = useState<string>();
  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      value={
        value === typed
          ? typed
          : String(value ?? '').replace(STORED, `$1${mark}$2`)
      }
      onChange={event => {
        setTyped(event.target.value);
        onChange?.(event);
      }}
      {...(unit && unitSection(unit))}
      {...props}
    />
  );
}
