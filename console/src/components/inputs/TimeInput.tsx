import { TextInput, type TextInputProps } from '@mantine/core';
import { useState } from 'react';
import { readClock } from '../../lib/typed-time';

interface TimeInputProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  value?: string;
  /** Gets `HH:mm`, or the text as typed if it is no time. */
  onChange: (clock: string) => void;
}

/** A time on the agency's clocks, typed as `1830`, `18.30` or `6:30pm`. `instantOn` and `spanOn` make instants of it. */
export function TimeInput({
  value = '',
  onChange,
  onBlur,
  ...props
}: TimeInputProps): React.JSX.Element {
  const [typed, setTyped] = useState<string>();
  return (
    <TextInput
      placeholder="hh:mm"
      inputMode="decimal"
      autoComplete="off"
      {...props}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        onChange(readClock(target.value) ?? target.value.trim());
      }}
      onBlur={event => {
        setTyped(undefined);
        onBlur?.(event);
      }}
    />
  );
}
