import { TextInput, type TextInputProps } from '@mantine/core';
import { unitSection } from './unit';

interface DecimalInputProps extends TextInputProps {
  /** Shown at the end: `h`, `%` or a currency. */
  unit: string;
}

/** Money, hours or a percentage. It stays text, which the contract reads with either decimal mark. */
export function DecimalInput({
  unit,
  ...props
}: DecimalInputProps): React.JSX.Element {
  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      {...unitSection(unit)}
      {...props}
    />
  );
}
