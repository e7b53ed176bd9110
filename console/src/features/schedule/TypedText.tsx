import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './TypedText.module.css';

/** What somebody wrote, with its line breaks. */
export function TypedText({
  children,
}: {
  children: ReactNode;
}): React.JSX.Element {
  return (
    <Text size="sm" className={classes.text}>
      {children}
    </Text>
  );
}
