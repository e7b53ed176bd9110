import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './WithPreview.module.css';

interface WithPreviewProps {
  preview: ReactNode;
  children: ReactNode;
}

/** Fields beside what they will produce, which stays in view as they scroll. */
export function WithPreview({
  preview,
  children,
}: WithPreviewProps): React.JSX.Element {
  return (
    <div className={classes.columns}>
      <Stack>{children}</Stack>
      <div className={classes.preview}>{preview}</div>
    </div>
  );
}
