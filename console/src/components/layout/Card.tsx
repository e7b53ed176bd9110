import { Stack, type StackProps } from '@mantine/core';

/** A bordered box for things that belong together. */
export function Card(props: StackProps): React.JSX.Element {
  return (
    <Stack
      gap="sm"
      p="md"
      bg="var(--card)"
      bd="1px solid var(--line)"
      bdrs="lg"
      {...props}
    />
  );
}
