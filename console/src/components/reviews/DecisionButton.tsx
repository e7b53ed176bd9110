import { Button, type ButtonProps } from '@mantine/core';

interface DecisionButtonProps extends ButtonProps {
  /** On To do, A presses the one that agrees and D the one that declines. */
  shortcut?: 'A' | 'D';
  onDecide: () => unknown;
}

/** It ignores the second half of a double click, by which time the next record may have taken its place. */
export function DecisionButton({
  shortcut,
  onDecide,
  ...props
}: DecisionButtonProps): React.JSX.Element {
  return (
    <Button
      variant={shortcut === 'A' ? 'filled' : 'default'}
      aria-keyshortcuts={shortcut}
      onClick={({ detail }) => detail <= 1 && onDecide()}
      {...props}
    />
  );
}
