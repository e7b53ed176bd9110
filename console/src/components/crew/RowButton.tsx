import { Button, type ButtonProps } from '@mantine/core';

interface RowButtonProps extends Pick<ButtonProps, 'loading'> {
  /** Whose row it is, for a screen reader. */
  name: string;
  /** For the less usual of a row's actions. */
  quiet?: boolean;
  onClick: () => void;
  children: string;
}

export function RowButton({
  name,
  quiet,
  ...props
}: RowButtonProps): React.JSX.Element {
  return (
    <Button
      size="xs"
      ml={4}
      variant={quiet ? 'subtle' : 'default'}
      color="muted"
      aria-label={`${props.children}: ${name}`}
      {...props}
    />
  );
}
