import { TextInput, type TextInputProps } from '@mantine/core';

interface CellInputProps extends TextInputProps {
  text: string;
  onCommit: (text: string) => void;
}

/** Like a spreadsheet's cell, it counts once it is left or Enter is pressed. */
export function CellInput({
  text,
  onCommit,
  ...props
}: CellInputProps): React.JSX.Element {
  function commit({ value }: HTMLInputElement): void {
    if (value.trim() !== text) {
      onCommit(value.trim());
    }
  }

  return (
    <TextInput
      size="xs"
      autoComplete="off"
      defaultValue={text}
      onBlur={event => commit(event.currentTarget)}
      onKeyDown={event => event.key === 'Enter' && commit(event.currentTarget)}
      {...props}
    />
  );
}
